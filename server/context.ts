import type { Limiter } from './attempts/limiter';
import type { Clock } from './clock';
import type { Events } from './database/events';
import type { Db } from './database/tables';
import type { Log } from './log';
import type { Settings } from './settings';

/** What every resource is given. */
export interface Context {
  settings: Settings;
  db: Db;
  events: Events;
  limiter: Limiter;
  clock: Clock;
  log: Log;
}
