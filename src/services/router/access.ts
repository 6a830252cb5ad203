import type { Device } from '../ports';
import type { WifiLink } from '../ports/network';
import type { Storage } from '../storage/storage';
import {
  likelyGateways,
  parseRouterUrl,
  parseTypedAddress,
  type RouterUrl,
} from './address';
import {
  fritzUrls,
  urlsForTyped,
  usualUrls,
  withCompanion,
} from './candidates';
import { RouterError } from './errors';
import { createIgdClient } from './igdClient';
import { createLoginLimit } from './loginLimit';
import { openSavedRouter } from './savedRouter';
import { type Gateway, searchGateway } from './search';
import { createTr064Client } from './tr064/client';
import {
  createSession,
  createSessionState,
  type Session,
  type SessionState,
} from './tr064/session';
import { checkLogin } from './tr064/users';
import type { RouterClient } from './types';

export type { SavedRouter } from './savedRouter';

export interface Discovery {
  client: RouterClient | null;
  /** A router is saved, and this is another. */
  isOther: boolean;
  /** Every address failed at once, as when iOS denies the local network. */
  probablyDenied: boolean;
}

export type RouterAccess = ReturnType<typeof createRouterAccess>;

/** Finds the router, remembers it, and guards its password. */
export function createRouterAccess(device: Device, storage: Storage) {
  const router = openSavedRouter(device, storage);
  const loginLimit = createLoginLimit(device.clock, storage);
  const stateByRouter = new Map<string, SessionState>();
  const sessions = new WeakMap<RouterClient, Session>();

  function clientFor({ description, igd }: Gateway) {
    // Other makers' TR-064 has neither this login nor these actions.
    if (description.protocol === 'igd' || !description.isFritzBox) {
      return createIgdClient(device, description);
    }
    const { id } = description.identity;
    const state = stateByRouter.get(id) ?? createSessionState();
    stateByRouter.set(id, state);
    const session = createSession(device, description, state, {
      read: () => router.credentialsFor(id),
      drop: rejected => router.dropPassword(id, rejected),
    });
    const client = createTr064Client(session, igd);
    sessions.set(client, session);
    return client;
  }

  async function discover(
    wifi: WifiLink,
    signal?: AbortSignal,
  ): Promise<Discovery> {
    const saved = router.store.get();
    const savedUrl = saved && parseRouterUrl(saved.descriptionUrl);
    const hosts = [...(saved ? [saved.host] : []), ...likelyGateways(wifi)];
    const result = await searchGateway(device, {
      urls: [
        ...(savedUrl ? withCompanion(savedUrl) : []),
        ...hosts.flatMap(usualUrls),
      ],
      browse: (onFound, scope) =>
        device.network.browseRouters(
          ({ host, port }) => onFound(fritzUrls(host, port)),
          scope,
        ),
      signal,
    });
    if (!result.gateway) {
      const probablyDenied = result.allFailedAtOnce;
      return { client: null, isOther: false, probablyDenied };
    }
    const client = clientFor(result.gateway);
    // A full disk must not hide a router that answers.
    await router.noteSeen(client.identity).catch(() => undefined);
    const savedId = router.store.get()?.id ?? client.identity.id;
    const isOther = savedId !== client.identity.id;
    return { client, isOther, probablyDenied: false };
  }

  async function connect(
    url: RouterUrl | null,
    candidates: (url: RouterUrl) => RouterUrl[],
    signal?: AbortSignal,
  ) {
    if (!url) {
      throw new RouterError('invalid_address');
    }
    const urls = candidates(url);
    const result = await searchGateway(device, { urls, signal });
    if (!result.gateway) {
      throw result.error;
    }
    return clientFor(result.gateway);
  }

  return {
    saved: router.store,
    pausedUntil: loginLimit.pausedUntil,
    discover,

    async find(signal?: AbortSignal): Promise<RouterClient> {
      const { wifi } = await device.network.read();
      const client = wifi && (await discover(wifi, signal)).client;
      if (!client) {
        throw new RouterError(signal?.aborted ? 'cancelled' : 'unreachable');
      }
      return client;
    },

    /** Saves nothing. */
    connectTo: (descriptionUrl: string, signal?: AbortSignal) =>
      connect(parseRouterUrl(descriptionUrl), withCompanion, signal),

    async findAt(typedAddress: string) {
      const url = parseTypedAddress(typedAddress);
      const client = await connect(url, urlsForTyped);
      await router.adopt(client.identity);
      return client;
    },

    /** Drops the password of the router that was saved before, if another. */
    adopt: (client: RouterClient) => router.adopt(client.identity),
    forget: router.forget,

    async logIn(client: RouterClient, password: string, userName?: string) {
      const session = sessions.get(client);
      if (!session) {
        throw new RouterError('unsupported');
      }
      const credentials = await loginLimit.attempt(() =>
        checkLogin(session, password, userName),
      );
      await router.saveLogin(client.identity, credentials);
    },

    hasPassword: async (client: RouterClient) =>
      (await router.credentialsFor(client.identity.id)) !== null,
  };
}
