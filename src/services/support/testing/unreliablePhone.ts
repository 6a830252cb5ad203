import type { Device } from '../../ports';
import { SOCKET_LOST } from '../../ports/socket';
import { hurriedClock } from './customer';

export interface Mishaps {
  /** The app dies at this many more saves, requests or frames. */
  killIn: number | null;
  /** How many of the next answers never come, though the server has acted. */
  lostAnswers: number;
  /** How many of the next requests or frames never reach the server. */
  lostRequests: number;
  /** All that left the phone, with the header that it left under. */
  wire: { authorization?: string; text: string }[];
}

const never = new Promise<never>(() => {});

/** One launch of the app. Once killed, nothing that it does has any effect. */
export function unreliablePhone(phone: Device, mishaps: Mishaps) {
  const drops = new Set<() => void>();
  let dead = false;
  let reportKill: () => void;
  const killed = new Promise<void>(resolve => {
    reportKill = resolve;
  });

  const dropSockets = () => drops.forEach(drop => drop());

  function kill() {
    dead = true;
    mishaps.killIn = null;
    dropSockets();
    reportKill();
  }

  function survives() {
    if (!dead && mishaps.killIn !== null && mishaps.killIn-- === 0) {
      kill();
    }
    return !dead;
  }

  function loses(kind: 'lostAnswers' | 'lostRequests') {
    const lost = mishaps[kind] > 0;
    mishaps[kind] -= Number(lost);
    return lost;
  }

  /** The kill may come just before the effect, or just after it. */
  async function mortal<T>(effect: () => Promise<T>) {
    const result = await (survives() ? effect() : never);
    return survives() ? result : never;
  }

  const device: Device = {
    ...phone,
    clock: hurriedClock,
    keyValues: {
      ...phone.keyValues,
      write: (key, value) => mortal(() => phone.keyValues.write(key, value)),
    },
    send: request =>
      mortal(async () => {
        if (!/\/cases/.test(request.url) || request.body === undefined) {
          return phone.send(request);
        }
        const authorization = request.headers?.Authorization;
        mishaps.wire.push({ authorization, text: request.body });
        const result = loses('lostRequests') ? null : await phone.send(request);
        return !result || loses('lostAnswers')
          ? { failure: 'timeout' as const }
          : result;
      }),
    openSocket(request) {
      if (dead) {
        return { send() {}, close() {} };
      }
      let deaf = false;
      const socket = phone.openSocket({
        ...request,
        onMessage(text) {
          deaf ||= text.includes('"customer"') && loses('lostAnswers');
          if (survives() && !deaf) {
            request.onMessage(text);
          }
        },
      });
      function close() {
        drops.delete(drop);
        socket.close();
      }
      function drop() {
        close();
        if (!dead) {
          request.onClose(SOCKET_LOST);
        }
      }
      drops.add(drop);
      return {
        close,
        send(text) {
          if (survives() && !loses('lostRequests')) {
            const authorization = request.headers?.Authorization;
            mishaps.wire.push({ authorization, text });
            socket.send(text);
          }
        },
      };
    },
  };

  return { device, kill, killed, dropSockets, isDead: () => dead };
}
