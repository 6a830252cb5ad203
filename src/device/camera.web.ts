import { askPhone } from '../../preview/phone/link';
import type { Camera } from '../services/ports';

export const camera: Camera = {
  requestAccess: async () =>
    (await askPhone('requestCamera', null)) ?? 'missing',
};
