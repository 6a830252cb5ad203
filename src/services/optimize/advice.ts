import type { LinkedInstructionId } from '../../../contract/problems';
import { type Rating, rateSignal } from '../signal';
import type { Room, RoomMeasurement } from './sessions';

export const SLOW_MBPS = 20;
const FAST_MBPS = 50;
/** Rooms count as equally slow up to this ratio of fastest to slowest. */
const EQUAL_RATIO = 1.5;

/** Each piece of advice, and the instruction that goes with it. */
export const INSTRUCTION_FOR = {
  move_router: 'weak_signal',
  add_repeater: 'weak_signal',
  use_far_band: 'wifi_band_by_hand',
  use_fast_band: 'wifi_band_by_hand',
  change_channel: 'wifi_channel_by_hand',
  compare_at_router: 'slow_internet',
  check_line: null,
} as const satisfies Record<string, LinkedInstructionId | null>;

export type Advice = keyof typeof INSTRUCTION_FOR;

export function rateRoom(rssiDbm: number | null, downMbps: number): Rating {
  if (rssiDbm !== null) {
    return rateSignal(rssiDbm);
  }
  if (downMbps >= FAST_MBPS) {
    return 'good';
  }
  return downMbps >= SLOW_MBPS ? 'fair' : 'poor';
}

export const isSlow = ({ downMbps }: RoomMeasurement) => downMbps < SLOW_MBPS;

export const isFlagged = (measurement: RoomMeasurement) =>
  measurement.rating === 'poor' || isSlow(measurement);

export const hasWeakSignal = ({ rssiDbm, rating }: RoomMeasurement) =>
  rssiDbm !== null && rating === 'poor';

export const measurementsOf = (rooms: Room[]) =>
  rooms.flatMap(room => room.measurement ?? []);

/** WiFi fades from room to room; a slow line is slow everywhere. */
export function pointsToLine(all: RoomMeasurement[]) {
  const speeds = all.map(({ downMbps }) => downMbps);
  return (
    all.length >= 2 &&
    all.every(isSlow) &&
    Math.max(...speeds) <= Math.min(...speeds) * EQUAL_RATIO
  );
}

/** What may help one room of `all`, the most promising first. */
export function adviceFor(
  room: RoomMeasurement,
  all: RoomMeasurement[],
): Advice[] {
  if (hasWeakSignal(room)) {
    const mostAreWeak = all.filter(hasWeakSignal).length * 2 > all.length;
    const placing: Advice[] = mostAreWeak
      ? ['move_router', 'add_repeater']
      : ['add_repeater', 'move_router'];
    const fadesFast = room.band === '5' || room.band === '6';
    return fadesFast ? [...placing, 'use_far_band'] : placing;
  }
  if (!isSlow(room)) {
    return [];
  }
  if (pointsToLine(all)) {
    return ['check_line'];
  }
  if (all.length === 1) {
    return ['compare_at_router'];
  }
  if (room.rssiDbm === null) {
    return ['move_router', 'add_repeater', 'change_channel'];
  }
  return room.band === '2.4'
    ? ['use_fast_band', 'change_channel']
    : ['change_channel'];
}
