import type { Pool } from 'pg';

export const CHANNEL = 'events';

export interface ChannelListener {
  onNotification(payload: string): void;
  /** Listening was interrupted, so notifications may have been missed. */
  onResumed(): void;
}

/** All that differs between PostgreSQL and the embedded database. */
export interface Connection {
  pool: Pool;
  close(): Promise<void>;
}
