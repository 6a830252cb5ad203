import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { AnalysisRun } from '../../contract/analysis';
import {
  CASES_SOCKET_PATH,
  type NewCase,
  type ServerEvent,
  serverEventSchemas,
} from '../../contract/cases';
import { eventually } from './helpers';

export const sampleCase = (changes: Partial<NewCase> = {}): NewCase => ({
  id: 'case-1',
  topic: 'Internet',
  description: 'Nothing loads since this morning.',
  callbackPhone: null,
  analysisId: null,
  attachment: null,
  ...changes,
});

export const sampleAnalysis = (
  changes: Partial<AnalysisRun> = {},
): AnalysisRun => ({
  id: 'analysis-1',
  startedAt: '2020-01-01T08:00:00.000Z',
  finishedAt: '2020-01-01T08:00:02.000Z',
  overall: 'fault',
  cause: 'line_down',
  checks: [
    {
      code: 'line_sync',
      result: 'fail',
      detail: 'The line is down.',
      problemCode: 'line_down',
      durationMs: 40,
    },
  ],
  facts: {
    routerModel: 'Example 7590',
    routerFirmware: '8.02',
    routerConfigurable: true,
    lineKind: 'dsl',
    sessionUptimeSeconds: null,
    signalDbm: -55,
    missingPermission: null,
    postcodeNeeded: false,
  },
  ...changes,
});

/** Resolves at the first `catch_up`, and rejects if the upgrade is refused. */
export async function openCaseSocket(
  url: string,
  token: string,
  { autoPong = true } = {},
) {
  const socket = new WebSocket(url + CASES_SOCKET_PATH, {
    headers: { Authorization: `Bearer ${token}` },
    autoPong,
  });
  const events: ServerEvent[] = [];
  socket.on('message', frame => {
    const event: ServerEvent = JSON.parse(frame.toString());
    serverEventSchemas[event.type].validateSync(event, { strict: true });
    events.push(event);
  });
  /** The close code. */
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'message');

  const ofType = (...types: ServerEvent['type'][]) =>
    events.filter(event => types.includes(event.type));

  return {
    socket,
    events,
    closed,
    ofType,
    send: (event: object) =>
      socket.send(JSON.stringify({ type: 'send', ...event })),
    /** Waits for at least that many events of these types. */
    async received(count: number, ...types: ServerEvent['type'][]) {
      await eventually(() => {
        if (ofType(...types).length < count) {
          throw new Error(`Fewer than ${count} of: ${types.join(', ')}`);
        }
      });
      return ofType(...types);
    },
  };
}
