import type { Device } from './ports';

/**
 * Runs each job now, and again whenever the connection changes or the app
 * returns to the front. A job that fails keeps its work for the next contact.
 */
export function runOnEveryContact(
  { network, system }: Device,
  jobs: (() => Promise<unknown>)[],
) {
  const runAll = () => jobs.forEach(job => job().catch(() => undefined));
  const listeners = [network.onChange(runAll), system.onForeground(runAll)];
  runAll();
  return () => listeners.forEach(stop => stop());
}
