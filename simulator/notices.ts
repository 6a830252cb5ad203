import { createQueue } from '../src/services/tasks';
import { type FaultId, FAULTS } from './faults';

export type Desk = (
  method: 'PUT' | 'DELETE',
  path: string,
  body?: object,
) => Promise<unknown>;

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
          await desk('DELETE', pathOf(id));
          published.delete(id);
        }
      }
      for (const id of faults) {
        const { notice } = FAULTS[id];
        if (notice && !published.has(id)) {
          await desk('PUT', pathOf(id), {
            ...notice,
            startsAt: minutesFromNow(-20),
            expectedEndAt: minutesFromNow(120),
          });
          published.add(id);
        }
      }
    });
}
