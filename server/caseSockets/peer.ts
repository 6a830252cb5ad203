import type { WebSocket } from '@fastify/websocket';
import {
  FRAMES_PER_HEARTBEAT,
  HEARTBEAT_MS,
  type ServerEvent,
  SOCKET_CLOSE,
} from '../../contract/cases';
import type { Clock } from '../clock';
import type { Session } from '../signIn/sessions';

/** A reader this far behind is dropped, and catches up over HTTP. */
export const MAX_UNSENT_BYTES = 262_144;
const CLOSE_PATIENCE_MS = 2000;

/** One open socket and its limits. A class, so thousands share its methods. */
export class Peer {
  private nextBeatAt: number;
  private hasAnswered = true;
  private frames = 0;
  private waiting = 0;
  private latest = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    readonly session: Session,
    private readonly clock: Clock,
  ) {
    this.nextBeatAt = clock.now() + HEARTBEAT_MS;
    socket.on('ping', () => this.admitFrame());
    socket.on('pong', () => {
      if (this.hasAnswered) {
        this.admitFrame();
      }
      this.hasAnswered = true;
    });
  }

  send(event: ServerEvent) {
    if (!this.isLive()) {
      return;
    }
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify(event));
    }
  }

  close(code: number) {
    if (this.socket.readyState === this.socket.OPEN) {
      this.socket.close(code);
      setTimeout(() => this.socket.terminate(), CLOSE_PATIENCE_MS).unref();
    }
  }

  admitFrame() {
    if (++this.frames > FRAMES_PER_HEARTBEAT) {
      this.close(SOCKET_CLOSE.tooFast);
    }
    return this.isLive();
  }

  /** Runs after all earlier work, unless the socket has closed by then. */
  inOrder(work: () => Promise<void>) {
    this.waiting++;
    this.latest = this.latest
      .then(() => (this.isLive() ? work() : undefined))
      .catch(() => this.close(SOCKET_CLOSE.goingAway))
      .finally(() => this.waiting--);
  }

  beatIfDue(now: number) {
    if (now < this.nextBeatAt || !this.isLive()) {
      return;
    }
    if (!this.hasAnswered) {
      return this.socket.terminate();
    }
    this.nextBeatAt = now + HEARTBEAT_MS;
    this.hasAnswered = false;
    // Frames still waiting count again, so that they cannot pile up.
    this.frames = this.waiting;
    this.socket.ping();
    // A phone answers pings without telling the app.
    this.send({ type: 'heartbeat' });
  }

  private isLive() {
    if (this.clock.now() >= this.session.expiresAt.getTime()) {
      this.close(SOCKET_CLOSE.signedOut);
    }
    return this.socket.readyState === this.socket.OPEN;
  }
}
