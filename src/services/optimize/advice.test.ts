import { shippedHelp } from '../../../contract/help/shipped';
import {
  adviceFor,
  INSTRUCTION_FOR,
  isFlagged,
  pointsToLine,
  rateRoom,
} from './advice';

const room = (rssiDbm, downMbps, band = '5') => ({
  rssiDbm,
  downMbps,
  band,
  rating: rateRoom(rssiDbm, downMbps),
});
const GOOD = room(-50, 100);

test.each([
  [-60, 20, 'good', false],
  [-60, 19.9, 'good', true],
  [-61, 100, 'fair', false],
  [-70, 100, 'fair', false],
  [-71, 100, 'poor', true],
  [null, 50, 'good', false],
  [null, 20, 'fair', false],
  [null, 19.9, 'poor', true],
])('%s dBm at %s Mbit/s is %s, flagged: %s', (dbm, mbps, rating, flagged) => {
  expect(room(dbm, mbps).rating).toBe(rating);
  expect(isFlagged(room(dbm, mbps))).toBe(flagged);
});

// prettier-ignore
test.each([
  ['a good room', GOOD, [GOOD], []],
  ['one weak room', room(-75, 30, '2.4'), [GOOD], ['add_repeater', 'move_router']],
  ['mostly weak rooms', room(-75, 30), [GOOD, room(-80, 9)], ['move_router', 'add_repeater', 'use_far_band']],
  ['slow on 2.4 GHz', room(-55, 9, '2.4'), [GOOD], ['use_fast_band', 'change_channel']],
  ['slow on 5 GHz', room(-55, 9), [GOOD], ['change_channel']],
  ['slow, signal unknown', room(null, 9, null), [GOOD], ['move_router', 'add_repeater', 'change_channel']],
  ['a slow room alone', room(-55, 9), [], ['compare_at_router']],
  ['equally slow rooms', room(-55, 9), [room(-65, 8)], ['check_line']],
])('advice for %s', (_name, here, others, advice) => {
  expect(adviceFor(here, [here, ...others])).toEqual(advice);
});

test.each([
  [[9, 10, 12], true],
  [[9], false],
  [[2, 18], false],
  [[19, 21], false],
])('speeds of %j point to the line: %s', (speeds, expected) => {
  expect(pointsToLine(speeds.map(mbps => room(-55, mbps)))).toBe(expected);
});

test('advice links only to instructions that ship', () => {
  expect(shippedHelp.instructions.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.values(INSTRUCTION_FOR).filter(Boolean)),
  );
});
