import { askPhone } from '../../preview/phone/link';
import type { Permissions } from '../services/ports';

export const permissions: Permissions = {
  isGranted: async kind => (await askPhone('isGranted', kind)) ?? null,
  request: async kind => (await askPhone('requestPermission', kind)) ?? null,
};
