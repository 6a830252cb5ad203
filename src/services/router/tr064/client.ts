import {
  connectionServices,
  type Description,
  fetchGatewayDescription,
  FRITZ_IGD_PATH,
  servicesNamed,
} from '../description';
import { isRouterError, nullOn, RouterError } from '../errors';
import { readLineStatus } from '../lineStatus';
import { required, toInteger } from '../soap';
import type { RouterClient } from '../types';
import { createConfirmation } from './confirmation';
import { createDiallingCodes } from './diallingCodes';
import { createPhoneAccounts } from './phoneAccounts';
import type { Session } from './session';
import { createWifi } from './wifi';

const DISCONNECT_IN_PROGRESS = 707;

export function createTr064Client(
  session: Session,
  igdOnItsWay?: Promise<Description | null>,
): RouterClient {
  const { device, description } = session;
  let knownIgd = igdOnItsWay;

  // TR-064 shows link and session only after a login; IGD shows them to anyone.
  async function igd(signal: AbortSignal) {
    const found =
      (await knownIgd) ??
      (await fetchGatewayDescription(
        device,
        { ...description.url, path: FRITZ_IGD_PATH },
        signal,
      ));
    knownIgd = Promise.resolve(found);
    return found;
  }

  async function activeConnection() {
    const { DefaultConnectionService } = await session.read(
      session.service('Layer3Forwarding'),
      'GetDefaultConnectionService',
    );
    const named = required(DefaultConnectionService);
    const service = connectionServices(description).find(({ name }) =>
      named.includes(name),
    );
    if (!service) {
      throw new RouterError('unsupported');
    }
    return service;
  }

  return {
    identity: description.identity,
    configurable: true,
    hasTelephony: servicesNamed(description, 'X_VoIP').length > 0,

    getLineStatus: signal =>
      readLineStatus(device, { tr064: description, igd }, signal),

    async getInfo() {
      const info = await session.read(session.service('DeviceInfo'), 'GetInfo');
      return {
        ...description.identity,
        firmware: info.SoftwareVersion || description.identity.firmware,
        uptimeSeconds: required(toInteger(info.UpTime)),
      };
    },

    async reconnect() {
      try {
        await session.write(await activeConnection(), 'ForceTermination');
      } catch (error) {
        if (
          !isRouterError(error) ||
          error.details.faultCode !== DISCONNECT_IN_PROGRESS
        ) {
          throw error;
        }
      }
    },

    async restart() {
      // The router may go down before it replies.
      await session
        .write(session.service('DeviceConfig'), 'Reboot')
        .catch(nullOn('unconfirmed'));
    },

    ...createWifi(session),
    ...createPhoneAccounts(session),
    ...createDiallingCodes(session),
    ...createConfirmation(session),
  };
}
