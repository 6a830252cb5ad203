import type { Device } from './ports';
import { onPossibleMove } from './wifi/joining';

/**
 * Runs each job now, and again whenever the connection changes or the app
 * returns to the front. A job that fails keeps its work for the next contact.
 */
export function runOnEveryContact(
  device: Device,
  jobs: (() => Promise<unknown>)[],
) {
  const runAll = () => jobs.forEach(job => job().catch(() => undefined));
  const stop = onPossibleMove(device, runAll);
  runAll();
  return stop;
}
