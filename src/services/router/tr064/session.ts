import { createQueue } from '../../tasks';
import { type Description, requireService, type Service } from '../description';
import { isRouterError, RouterError } from '../errors';
import {
  callWithoutLogin,
  exchange,
  type Inputs,
  outputsOf,
  required,
  type Outputs,
  type SoapCall,
  toInteger,
} from '../soap';
import type { RouterDevice } from '../transport';
import {
  type Challenge,
  type Credentials,
  loginHeader,
  readChallenge,
  tokenHeader,
} from './headers';

interface SavedLogin {
  read(): Promise<Credentials | null>;
  drop(rejected: Credentials): Promise<void>;
}

/**
 * An expired nonce and a wrong password get the same answer, so a refusal of
 * a kept nonce needs a second try. Keeping it briefly makes that rare.
 */
const NONCE_KEPT_MS = 5000;

/** Shared by all clients of one router. */
export const createSessionState = () => ({
  oneCallAtATime: createQueue(),
  /** A change reads, writes and reads back, with no other change between. */
  oneChangeAtATime: createQueue(),
  challenge: null as Challenge | null,
  challengedAt: 0,
  /** From the second factor. */
  token: null as string | null,
  rejected: null as Credentials | null,
});
export type SessionState = ReturnType<typeof createSessionState>;

export type Session = ReturnType<typeof createSession>;

/** A `catch` handler for all that follows the sending of a write. */
export function unconfirmedIfLost(error: unknown): never {
  throw isRouterError(error, 'unreachable', 'timeout', 'bad_reply')
    ? new RouterError('unconfirmed')
    : error;
}

/** Passes only when the router is seen to hold what was written. */
export async function readBack(holdsChange: () => Promise<boolean>) {
  const applied = await holdsChange().catch(() => {
    throw new RouterError('unconfirmed');
  });
  if (!applied) {
    throw new RouterError('not_applied');
  }
}

/** Logged-in calls, with the login in the SOAP header and always over TLS. */
export function createSession(
  device: RouterDevice,
  description: Description,
  state: SessionState,
  savedLogin: SavedLogin,
) {
  let tlsPort: number | undefined;

  async function overTls(service: Service): Promise<Service> {
    if (tlsPort === undefined) {
      const { SecurityPort } = await callWithoutLogin(device, {
        service: requireService(description, 'DeviceInfo'),
        action: 'GetSecurityPort',
      });
      const port = required(toInteger(SecurityPort));
      if (port < 1 || port > 65535) {
        throw new RouterError('unsupported');
      }
      tlsPort = port;
    }
    return {
      ...service,
      controlUrl: { ...service.controlUrl, scheme: 'https', port: tlsPort },
    };
  }

  async function callAs(
    login: Credentials,
    call: SoapCall,
    isWrite = false,
  ): Promise<Outputs> {
    const service = await overTls(call.service);

    async function send(challenge: Challenge | null) {
      state.challenge = null;
      const header = loginHeader(login, challenge) + (call.header ?? '');
      const reply = await exchange(device, { ...call, service, header });
      const { unauthenticated, next } = readChallenge(reply);
      state.challenge = unauthenticated ? null : next;
      state.challengedAt = device.clock.elapsed();
      const refused = unauthenticated && isRouterError(reply.result);
      return refused
        ? { challenge: required(next) }
        : { outputs: outputsOf(reply) };
    }

    const isRecent =
      device.clock.elapsed() - state.challengedAt < NONCE_KEPT_MS;
    // A write asks for a new challenge, which shows that the router is there.
    const first = await send(isRecent && !isWrite ? state.challenge : null);
    if (first.outputs) {
      return first.outputs;
    }
    const answered = send(first.challenge);
    const second = await (isWrite
      ? answered.catch(unconfirmedIfLost)
      : answered);
    if (second.outputs) {
      return second.outputs;
    }
    if (!isWrite) {
      throw new RouterError('wrong_password');
    }
    // Android resends a request whose reply was lost, and the spent nonce is
    // refused like a wrong password. A read tells the two apart.
    await callAs(login, {
      service: requireService(description, 'LANConfigSecurity'),
      action: 'X_AVM-DE_GetCurrentUser',
    }).catch(unconfirmedIfLost);
    throw new RouterError('unconfirmed');
  }

  const callWithSavedLogin = (call: SoapCall, isWrite: boolean) =>
    state.oneCallAtATime(async () => {
      const login = await savedLogin.read();
      if (!login || login.password === state.rejected?.password) {
        throw new RouterError('password_needed');
      }
      try {
        return await callAs(login, call, isWrite);
      } catch (error) {
        if (!isRouterError(error, 'wrong_password')) {
          throw error;
        }
        // Trying it again would get the phone locked out.
        state.rejected = login;
        await savedLogin.drop(login).catch(() => undefined);
        throw new RouterError('password_needed');
      }
    });

  const withToken = (call: SoapCall) => ({
    ...call,
    header: state.token ? tokenHeader(state.token) : '',
  });

  return {
    device,
    description,
    state,
    service: (name: string) => requireService(description, name),
    read: (service: Service, action: string, inputs?: Inputs) =>
      callWithSavedLogin({ service, action, inputs }, false),
    /** Rejects `unconfirmed` when the reply is lost. */
    write: (service: Service, action: string, inputs?: Inputs) =>
      callWithSavedLogin(withToken({ service, action, inputs }), true),
    callWithToken: (service: Service, action: string, inputs?: Inputs) =>
      callWithSavedLogin(withToken({ service, action, inputs }), false),
    tryLogin: (login: Credentials, service: Service, action: string) =>
      state.oneCallAtATime(async () => {
        state.challenge = null;
        await callAs(login, { service, action });
        state.rejected = null;
      }),
  };
}
