/**
 * Resolves on Ctrl-C or SIGTERM. Later signals are ignored, because npm and
 * tsx pass on the one that the terminal has already sent.
 */
export const untilStopped = () =>
  new Promise<void>(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
