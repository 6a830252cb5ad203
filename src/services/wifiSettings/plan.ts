import type { WifiChange } from '../router/types';
import {
  distinctLogins,
  isSameLogin,
  type NameAndPassword,
  type Radio,
} from './networks';

export interface Goal {
  before: NameAndPassword;
  after: NameAndPassword;
  /** `enabled` is missing where the band stays as it is. */
  radios: { instance: number; enabled?: boolean }[];
}

/** One value of one radio, so that a cut leaves just one thing in doubt. */
export interface Write {
  instance: number;
  change: WifiChange;
}

/**
 * The phone's own radio comes last. By then the others carry the new name and
 * password, so one rejoin is enough.
 */
export function planWrites(goal: Goal, radios: Radio[], own: number | null) {
  const { ssid, password } = goal.after;
  const writes = radios.flatMap(radio => {
    const { instance } = radio;
    const wanted = goal.radios.find(one => one.instance === instance);
    const enabled = wanted?.enabled ?? radio.enabled;
    const changes: WifiChange[] = [
      ...(radio.password === password ? [] : [{ password }]),
      ...(radio.ssid === ssid ? [] : [{ ssid }]),
      ...(radio.enabled === enabled ? [] : [{ enabled }]),
    ];
    return wanted ? changes.map(change => ({ instance, change })) : [];
  });
  const turn = ({ instance, change }: Write) =>
    (instance === own ? 2 : 0) + (change.enabled === false ? 1 : 0);
  return [0, 1, 2, 3].flatMap(now => writes.filter(one => turn(one) === now));
}

export const afterWrite = (radios: Radio[], { instance, change }: Write) =>
  radios.map(one => (one.instance === instance ? { ...one, ...change } : one));

/** Every name and password that may be on the air, the most useful first. */
export function waysIn(goal: Goal, radios: Radio[], inDoubt?: Write) {
  const expected = inDoubt ? afterWrite(radios, inDoubt) : radios;
  const onAir = [...expected, ...radios].filter(radio => radio.enabled);
  return distinctLogins([
    ...expected.filter(one => one.enabled && isSameLogin(one, goal.after)),
    ...expected.filter(
      one => one.enabled && one.instance === inDoubt?.instance,
    ),
    ...onAir,
  ]);
}

/** Someone has set a third name or password, which is not ours to overwrite. */
export const isOvertaken = ({ before, after, ...goal }: Goal, all: Radio[]) =>
  goal.radios.some(({ instance }) => {
    const radio = all.find(one => one.instance === instance);
    return (
      !radio ||
      ![before.ssid, after.ssid].includes(radio.ssid) ||
      ![before.password, after.password].includes(radio.password)
    );
  });
