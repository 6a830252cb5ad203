import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE, SOCKETS_PER_ACCOUNT } from '../../contract/cases';
import { type CaseChange, CASES_TOPIC } from '../cases/changes';
import type { Context } from '../context';
import {
  type EndedSession,
  findStoredSessions,
  type Session,
  SIGN_OUTS_TOPIC,
} from '../signIn/sessions';
import { readChangeEvent } from './changeEvent';
import { answerFrame } from './frames';
import { Peer } from './peer';

/** Each socket has its own time to beat, so they never all do at once. */
const SWEEP_MS = 250;

interface Listeners {
  /** Oldest first. */
  peers: Set<Peer>;
  /** Changes are read one at a time, to be sent in the order of their commits. */
  delivering: Promise<void>;
}

/** This instance's sockets, by account. */
export function createHub(context: Context) {
  const { db, events, clock, log } = context;
  const accounts = new Map<string, Listeners>();
  const everyone = new Set<Peer>();

  /** For the times when a sign-out or a change may have passed unheard. */
  async function resume(peers: Peer[]) {
    const hashes = peers.map(peer => peer.session.tokenHash);
    const stored = await findStoredSessions(db, hashes).catch(() => undefined);
    for (const peer of peers) {
      if (!stored) {
        peer.close(SOCKET_CLOSE.goingAway);
      } else if (stored.has(peer.session.tokenHash)) {
        peer.send({ type: 'catch_up' });
      } else {
        peer.close(SOCKET_CLOSE.signedOut);
      }
    }
  }

  async function deliver(peers: Set<Peer>, change: CaseChange) {
    try {
      const event = peers.size > 0 && (await readChangeEvent(db, change));
      peers.forEach(peer => event && peer.send(event));
    } catch (error) {
      log.warn({ error }, 'delivery failed');
      peers.forEach(peer => peer.close(SOCKET_CLOSE.goingAway));
    }
  }

  events.subscribe(CASES_TOPIC, {
    onEvent(text) {
      const change: CaseChange = JSON.parse(text);
      const listeners = accounts.get(change.accountId);
      if (listeners) {
        listeners.delivering = listeners.delivering.then(() =>
          deliver(listeners.peers, change),
        );
      }
    },
    onGap: () => resume([...everyone]),
  });

  events.subscribe(SIGN_OUTS_TOPIC, {
    onEvent(text) {
      const { accountId, tokenHash }: EndedSession = JSON.parse(text);
      for (const peer of accounts.get(accountId)?.peers ?? []) {
        if (peer.session.tokenHash === tokenHash) {
          peer.close(SOCKET_CLOSE.signedOut);
        }
      }
    },
    onGap() {}, // `resume` covers both topics.
  });

  const sweep = setInterval(() => {
    const now = clock.now();
    everyone.forEach(peer => peer.beatIfDue(now));
  }, SWEEP_MS).unref();

  function add(peer: Peer) {
    const { accountId } = peer.session;
    const listeners = accounts.get(accountId) ?? {
      peers: new Set(),
      delivering: Promise.resolve(),
    };
    // The oldest is most likely what a phone left behind on changing networks.
    const [oldest] = listeners.peers;
    accounts.set(accountId, listeners);
    listeners.peers.add(peer);
    everyone.add(peer);
    if (oldest && listeners.peers.size > SOCKETS_PER_ACCOUNT) {
      remove(oldest);
      oldest.close(SOCKET_CLOSE.replaced);
    }
  }

  function remove(peer: Peer) {
    const { accountId } = peer.session;
    const peers = accounts.get(accountId)?.peers;
    everyone.delete(peer);
    if (peers?.delete(peer) && peers.size === 0) {
      accounts.delete(accountId);
    }
  }

  return {
    join(socket: WebSocket, session: Session) {
      const peer = new Peer(socket, session, clock);
      add(peer);
      peer.inOrder(() => resume([peer]));
      socket.on('close', () => remove(peer));
      socket.on('message', frame => {
        if (peer.admitFrame()) {
          const text = frame.toString();
          peer.inOrder(async () =>
            peer.send(await answerFrame(context, session.accountId, text)),
          );
        }
      });
    },
    close() {
      clearInterval(sweep);
      everyone.forEach(peer => peer.close(SOCKET_CLOSE.goingAway));
    },
  };
}
