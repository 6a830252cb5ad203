import type { OutageNotice, OutageStatus } from '../../contract/outage';
import type { Context } from '../context';
import { createMirror } from '../database/mirror';
import type { DirectRoute } from '../http/httpServer';
import { JSON_TYPE } from '../http/refusals';
import { listNotices, OUTAGES_TOPIC } from './store';

export const OUTAGE_STATUS_PATH = '/status/outage';

export interface StatusBoard {
  answer: DirectRoute;
  refresh(): Promise<void>;
}

/** Holds the public reply as bytes, so that a request only has to send them. */
export async function createStatusBoard(
  context: Context,
): Promise<StatusBoard> {
  const { db, clock } = context;
  const notices = await createMirror(context, OUTAGES_TOPIC, () =>
    listNotices(db),
  );
  let reply = render(notices.current, clock.now());

  return {
    refresh: notices.refresh,
    answer(response) {
      const now = clock.now();
      if (
        reply.source !== notices.current ||
        now < reply.from ||
        now >= reply.until
      ) {
        reply = render(notices.current, now);
      }
      response.writeHead(200, reply.headers);
      response.end(reply.body);
    },
  };
}

const startOf = (notice: OutageNotice) => Date.parse(notice.startsAt);

function render(source: OutageNotice[], now: number) {
  const started = source.filter(notice => startOf(notice) <= now);
  const planned = source.filter(notice => startOf(notice) > now);
  const status: OutageStatus = {
    outage: started.some(
      ({ service, postcodes }) =>
        service === 'internet' && postcodes.length === 0,
    ),
    notices: started,
  };
  const body = Buffer.from(JSON.stringify(status));
  return {
    source,
    from: Math.max(...started.map(startOf)),
    until: Math.min(...planned.map(startOf)),
    body,
    // Node writes a list of strings faster than an object.
    headers: [
      ...['content-type', JSON_TYPE],
      ...['content-length', String(body.length)],
      ...['cache-control', 'public, max-age=10'],
    ],
  };
}
