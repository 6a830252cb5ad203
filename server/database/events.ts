import { sql } from 'kysely';
import type { Log } from '../log';
import { CHANNEL, type ChannelListener } from './connection';
import type { Db } from './tables';

export interface Subscriber {
  onEvent(id: string): unknown;
  /** Events may have been missed: read the database to catch up. */
  onGap(): unknown;
}

/** Reaches the subscribers of every instance, the publisher's included. */
export interface Events {
  /**
   * In a transaction, the event is sent on commit. Send an id and not content:
   * an event holds under 8,000 bytes. A topic has no spaces.
   */
  publish(db: Db, topic: string, id?: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(topic: string, subscriber: Subscriber): () => void;
  /** Aborted when the database is being closed. */
  closed: AbortSignal;
}

export function createEvents(log: Log) {
  const topics = new Map<string, Set<Subscriber>>();
  const closing = new AbortController();

  async function deliver(call: () => unknown) {
    try {
      await call();
    } catch (error) {
      log.error({ error }, 'subscriber failed');
    }
  }

  const events: Events = {
    closed: closing.signal,
    async publish(db, topic, id = '') {
      await sql`select pg_notify(${CHANNEL}, ${`${topic} ${id}`})`.execute(db);
    },
    subscribe(topic, subscriber) {
      const subscribers = topics.get(topic) ?? new Set();
      topics.set(topic, subscribers.add(subscriber));
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          topics.delete(topic);
        }
      };
    },
  };

  const listener: ChannelListener = {
    onNotification(payload) {
      const [topic = ''] = payload.split(' ', 1);
      const id = payload.slice(topic.length + 1);
      topics.get(topic)?.forEach(each => deliver(() => each.onEvent(id)));
    },
    onResumed() {
      for (const subscribers of topics.values()) {
        subscribers.forEach(each => deliver(() => each.onGap()));
      }
    },
  };

  function stop() {
    closing.abort();
    topics.clear();
  }

  return { events, listener, stop };
}
