/**
 * A public GET on the API host that sends random bytes. Read for as long as the
 * measurement lasts, then abort. `?bytes=N` asks for less than the most.
 */
export const SPEED_TEST_PATH = '/speed-test';

/** Four seconds at 1 Gbit/s. */
export const SPEED_TEST_MAX_BYTES = 500_000_000;

/** The server cuts a download that lasts longer. */
export const SPEED_TEST_MAX_MS = 10_000;

/** `busy` (503): more downloads at once would measure the server instead. */
export type SpeedTestRefusalCode = 'too_many_attempts' | 'busy';
