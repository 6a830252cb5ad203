import { askPhone, onPhoneEvent } from '../../preview/phone/link';
import type { System } from '../services/ports';

export const system: System = {
  languages: () => [...navigator.languages],
  describePhone: () => 'Simulated phone in a browser',
  onForeground: listener => onPhoneEvent('foreground', listener),
  openAppSettings: () => askPhone('openAppSettings', null),
  openWifiSettings: () => askPhone('openWifiSettings', null),
  dial: number => askPhone('dial', number),
};
