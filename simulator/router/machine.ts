import { isDeepStrictEqual } from 'node:util';
import {
  initialState,
  isOnline,
  networkNames,
  type PhoneAccount,
  type RouterEvent,
  type RouterPatch,
  type RouterState,
} from './state';
import type { RouterOptions } from './types';

interface Deadline {
  at: number;
  pass(): void;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function merge(target: object, patch: object): void {
  for (const [key, value] of Object.entries(patch)) {
    if (value === undefined || key === '__proto__') {
      continue;
    }
    const current: unknown = Reflect.get(target, key);
    if (isRecord(current) && isRecord(value)) {
      merge(current, value);
    } else {
      Reflect.set(target, key, JSON.parse(JSON.stringify(value)));
    }
  }
}

/** The router's life over time. Deadlines pass in order, whenever the clock is next read. */
export class Machine {
  readonly state: RouterState;
  readonly now: () => number;
  private readonly register: RouterOptions['register'];
  private readonly listeners = new Set<(event: RouterEvent) => void>();
  private readonly events: RouterEvent[] = [];
  private wasOnline: boolean;
  private published: string;

  constructor({ state = {}, now = Date.now, register }: RouterOptions) {
    this.now = now;
    this.register = register;
    this.state = initialState(now());
    merge(this.state, state);
    this.wasOnline = isOnline(this.state);
    this.followSession(now());
    this.published = JSON.stringify(this.state);
  }

  onChange(listener: (event: RouterEvent) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Listeners hear of it once the change is complete. */
  announce(event: RouterEvent): void {
    this.events.push(event);
  }

  change(apply: () => void): void {
    this.settle();
    apply();
    this.followSession(this.now());
    this.publish();
  }

  settle(): void {
    for (let next = this.nextDue(); next; next = this.nextDue()) {
      next.pass();
      this.followSession(next.at);
      this.publish();
    }
  }

  update(patch: RouterPatch): void {
    this.change(() => {
      const { phone } = this.state;
      for (const account of phone.accounts) {
        const kept = patch.phone?.accounts?.some(other =>
          isDeepStrictEqual({ ...other }, { ...account }),
        );
        if (kept === false) {
          delete phone.registrations[account.index];
        }
      }
      merge(this.state, patch);
      if (patch.session?.since !== undefined) {
        this.wasOnline = isOnline(this.state);
      }
    });
  }

  shutDown(at: number): void {
    this.state.due = {
      shutdown: null,
      boot: at + this.state.timings.restartMs,
      sync: null,
      session: null,
    };
    this.state.secondFactor.request = null;
    this.announce({ type: 'shut_down' });
  }

  factoryReset(): void {
    this.change(() => {
      const { tr064Enabled, igdEnabled, login, wifi, phone } = initialState(
        this.now(),
      );
      Object.assign(this.state, {
        tr064Enabled,
        igdEnabled,
        login,
        wifi,
        phone,
      });
      this.shutDown(this.now());
      networkNames(this.state).forEach((_name, index) =>
        this.announce({ type: 'wifi_changed', instance: index + 1 }),
      );
    });
  }

  private publish(): void {
    const events = this.events.splice(0);
    const current = JSON.stringify(this.state);
    // Only on a real change, so that a listener may answer it with an update.
    if (current !== this.published) {
      this.published = current;
      events.push({ type: 'changed' });
    }
    for (const event of events) {
      [...this.listeners].forEach(listener => listener(event));
    }
  }

  private followSession(at: number): void {
    const { phone, session, timings } = this.state;
    const online = isOnline(this.state);
    if (online && !this.wasOnline) {
      session.since = at;
    }
    this.wasOnline = online;
    if (!online) {
      phone.registrations = {};
      return;
    }
    for (const { index } of phone.accounts) {
      phone.registrations[index] ??= {
        dueAt: at + timings.registrationMs,
        registeredAt: null,
      };
    }
  }

  private nextDue(): Deadline | undefined {
    const { due, wifi, phone, secondFactor, timings } = this.state;
    const now = this.now();
    const passed: Deadline[] = [];
    const when = (
      at: number | null | undefined,
      pass: (at: number) => void,
    ) => {
      if (typeof at === 'number' && at <= now) {
        passed.push({ at, pass: () => pass(at) });
      }
    };

    when(due.shutdown, at => this.shutDown(at));
    when(due.boot, at => {
      this.state.bootedAt = at;
      due.boot = null;
      due.sync = at + timings.syncMs;
      this.announce({ type: 'restarted' });
    });
    when(due.sync, () => {
      due.sync = null;
      this.announce({ type: 'synced' });
    });
    when(due.session, () => {
      due.session = null;
      this.announce({ type: 'reconnected' });
    });
    networkNames(this.state).forEach((name, index) =>
      when(wifi[name].upAt, () => {
        wifi[name].upAt = null;
        this.announce({ type: 'radio_up', instance: index + 1 });
      }),
    );
    for (const account of phone.accounts) {
      when(phone.registrations[account.index]?.dueAt, () => {
        void this.askRegistrar(account);
      });
    }
    const { request } = secondFactor;
    if (request?.state === 'waitingforauth') {
      when(request.expiresAt, () => {
        request.state = 'stopped';
      });
    }
    return passed.sort((a, b) => a.at - b.at)[0];
  }

  private async askRegistrar(account: PhoneAccount): Promise<void> {
    const { index } = account;
    const attempt = { dueAt: null, registeredAt: null };
    this.state.phone.registrations[index] = attempt;
    // An unreachable registrar is a failed registration, as on a real router.
    const registered = await Promise.resolve()
      .then(() => this.register?.({ ...account }) ?? false)
      .catch(() => false);
    this.change(() => {
      const { registrations } = this.state.phone;
      if (registrations[index] === attempt) {
        registrations[index] = {
          dueAt: null,
          registeredAt: registered ? this.now() : null,
        };
        this.announce({ type: 'registration', index, registered });
      }
    });
  }
}
