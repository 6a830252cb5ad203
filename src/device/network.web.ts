import { askPhone, onPhoneEvent } from '../../preview/phone/link';
import type { Network } from '../services/ports/network';
import { withScope } from '../services/tasks';

const OFFLINE = { wifi: null, namesResolveOverMobile: false };

export const network: Network = {
  read: async () => (await askPhone('readNetwork', null)) ?? OFFLINE,
  readWifiName: async () => (await askPhone('readWifiName', null)) ?? null,
  onChange: listener => onPhoneEvent('network', listener),
  whileBoundToWifi: work =>
    withScope(undefined, async binding =>
      (await askPhone('bindToWifi', null, binding)) ? work() : null,
    ),
  async browseRouters(onFound, signal) {
    const router = await askPhone('findRouter', null, signal);
    if (router) {
      onFound(router);
    }
  },
};
