import { randomUUID } from 'node:crypto';
import { identity } from '../identity';
import { toXml } from '../xml';
import type { Actions } from './types';

export function secondsSince(since: number, now: number): number {
  return Math.max(0, Math.floor((now - since) / 1000));
}

export const deviceInfo: Actions = {
  GetInfo: {
    read({ state, machine }) {
      const { maker, model, firmware } = identity(state);
      return {
        ManufacturerName: maker,
        ManufacturerOUI: state.serial.slice(0, 6),
        ModelName: model,
        Description: `${model} ${firmware}`,
        ProductClass: 'Example Box',
        SerialNumber: state.serial,
        SoftwareVersion: firmware,
        HardwareVersion: model,
        SpecVersion: '1.0',
        ProvisioningCode: '',
        UpTime: secondsSince(state.bootedAt, machine.now()),
        DeviceLog: '',
      };
    },
  },
  GetSecurityPort: {
    open: true,
    read: ({ tlsPort }) => ({ SecurityPort: tlsPort }),
  },
};

export const deviceConfig: Actions = {
  Reboot: {
    write({ state, machine }) {
      if (!state.faults.ignoreReboot) {
        state.due.shutdown ??= machine.now() + state.timings.shutdownMs;
      }
    },
  },
  X_GenerateUUID: { read: () => ({ UUID: `uuid:${randomUUID()}` }) },
};

export const lanSecurity: Actions = {
  'X_AVM-DE_GetUserList': {
    open: true,
    read: ({ state: { login } }) => ({
      'X_AVM-DE_UserList': toXml({
        List: {
          Username: login.users.map(user => ({
            '@last_user': user === login.lastUser ? '1' : '0',
            '#text': user,
          })),
        },
      }),
    }),
  },
  'X_AVM-DE_GetAnonymousLogin': {
    open: true,
    read: ({ state }) => ({
      'X_AVM-DE_AnonymousLoginEnabled': state.login.users.length === 0,
      'X_AVM-DE_ButtonLoginEnabled': false,
    }),
  },
  'X_AVM-DE_GetCurrentUser': {
    read: ({ user = '' }) => ({
      'X_AVM-DE_CurrentUsername': user,
      'X_AVM-DE_CurrentUserRights': toXml({
        rights: { path: 'BoxAdmin', access: 'readwrite' },
      }),
    }),
  },
};
