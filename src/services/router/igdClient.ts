import type { Description } from './description';
import { RouterError } from './errors';
import { readLineStatus } from './lineStatus';
import type { RouterDevice } from './transport';
import type { RouterClient } from './types';

const unsupported = () => Promise.reject(new RouterError('unsupported'));

/** UPnP IGD tells the line's state to anyone, and lets us change nothing. */
export const createIgdClient = (
  device: RouterDevice,
  description: Description,
): RouterClient => ({
  identity: description.identity,
  configurable: false,
  hasTelephony: false,
  getLineStatus: signal =>
    readLineStatus(
      device,
      { tr064: null, igd: async () => description },
      signal,
    ),
  getPhoneSignal: async () => null,
  getInfo: unsupported,
  reconnect: unsupported,
  restart: unsupported,
  getWifiNetworks: unsupported,
  getWifiPassword: unsupported,
  getPhoneLink: unsupported,
  setWifi: unsupported,
  setGuest: unsupported,
  getPhoneAccounts: unsupported,
  writePhone: unsupported,
  getPhoneRegistration: unsupported,
  getDiallingCodes: unsupported,
  setDiallingCodes: unsupported,
  startConfirmation: unsupported,
  getConfirmationState: unsupported,
  stopConfirmation: unsupported,
});
