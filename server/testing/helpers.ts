import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import type { Settings } from '../settings';

export const quietLog = createLog({ write() {} });

export const openTestDatabase = (
  storage: Pick<Settings, 'dataDir' | 'databaseUrl'>,
) => openDatabase(storage, quietLog);

export function manualClock(start = Date.now()) {
  let now = start;
  return { now: () => now, advance: (ms: number) => (now += ms) };
}

/** Repeats the assertions until they hold, for at most 20 seconds. */
export async function eventually(assertions: () => unknown) {
  const deadline = Date.now() + 20_000;
  while (Date.now() < deadline) {
    try {
      return await assertions();
    } catch {
      await sleep(25);
    }
  }
  return assertions();
}

/** `reply` is all that the server wrote before it closed the connection. */
export function rawConnection(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  let text = '';
  socket.on('data', chunk => (text += chunk));
  return { socket, reply: once(socket, 'close').then(() => text) };
}

export const sampleNotice = (changes = {}) => ({
  postcodes: [],
  service: 'internet',
  startsAt: '2020-01-01T08:00:00Z',
  expectedEndAt: null,
  text: 'A cable was cut.',
  ...changes,
});

export const sampleFeedback = (changes = {}) => ({
  id: 'feedback-1',
  instructionId: 'line_down',
  helped: true,
  at: '2020-01-01T08:00:00.000Z',
  ...changes,
});

export const samplePromotion = (changes = {}) => ({
  title: 'Fibre for the price of DSL',
  body: 'Change now and keep your price for a year.',
  imageUrl: 'https://provider.example/fibre.png',
  validUntil: '2999-12-31',
  url: 'https://provider.example/fibre',
  ...changes,
});
