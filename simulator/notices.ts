import { createQueue } from '../src/services/tasks';
import { type FaultId, FAULTS } from './faults';

export type Desk = (
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
) => Promise<{ status: number; body: unknown }>;

export async function tellDesk(desk: Desk, ...call: Parameters<Desk>) {
  const { status } = await desk(...call);
  if (status !== 200) {
    throw new Error(`The server answered ${status} to ${call[1]}.`);
  }
}

const MINUTE_MS = 60_000;
const minutesFromNow = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();
const pathOf = (id: FaultId) =>
  `/desk/outages/simulated-${id.replaceAll('_', '-')}`;

/** Returns a function that makes the server's notices match the faults. */
export function createNoticePublisher(desk: Desk) {
  const published = new Set<FaultId>();
  const inTurn = createQueue();

  return (faults: readonly FaultId[]) =>
    inTurn(async () => {
      for (const id of published) {
        if (!faults.includes(id)) {
          await tellDesk(desk, 'DELETE', pathOf(id));
          published.delete(id);
        }
      }
      for (const id of faults) {
        const { notice } = FAULTS[id];
        if (notice && !published.has(id)) {
          await tellDesk(desk, 'PUT', pathOf(id), {
            ...notice,
            startsAt: minutesFromNow(-20),
            expectedEndAt: minutesFromNow(120),
          });
          published.add(id);
        }
      }
    });
}
