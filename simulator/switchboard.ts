import { isDeepStrictEqual } from 'node:util';
import { type Conditions, HEALTHY } from './conditions';
import { FAULT_IDS, type FaultId, FAULTS } from './faults';
import { mergePatches, valuesUnder } from './patches';
import type { PhoneSettings } from './phoneState';
import type { RouterEvent, RouterPatch, SimulatedRouter } from './router';

/** Keeps which faults are on, and the router's state in step with them. */
export function createSwitchboard(router: SimulatedRouter, now: () => number) {
  let active = new Map<FaultId, RouterPatch>();
  let undo: RouterPatch = {};

  const ids = () => [...active.keys()];
  const weakestFirst = () =>
    ids()
      .reverse()
      .map(id => FAULTS[id]);

  function apply(next: typeof active) {
    const healthy = mergePatches<RouterPatch>(router.state, undo);
    const broken = mergePatches(...[...next.values()].reverse());
    // One update, so that a fault that stays on is never off in between.
    const change = mergePatches(undo, broken);
    active = next;
    undo = valuesUnder(broken, healthy);
    router.update(change);
  }

  /** As when the app switches a band back on. */
  function isUndoneByHand(id: FaultId, { wifi }: RouterPatch) {
    return (
      id === 'band_off' &&
      wifi !== undefined &&
      !isDeepStrictEqual(wifi, valuesUnder(wifi, router.state.wifi))
    );
  }

  return {
    ids,
    conditions: (): Conditions =>
      Object.assign({}, HEALTHY, ...weakestFirst().map(fault => fault.network)),
    affectPhone: (settings: PhoneSettings): PhoneSettings =>
      Object.assign({}, settings, ...weakestFirst().map(fault => fault.phone)),

    set(wanted: readonly FaultId[], phone: PhoneSettings) {
      const unknown = wanted.find(id => !FAULT_IDS.includes(id));
      if (unknown !== undefined) {
        throw new RangeError(`There is no fault named "${unknown}".`);
      }
      const patchOf = (id: FaultId) => {
        const effect = FAULTS[id].router ?? {};
        return typeof effect === 'function' ? effect(now(), phone) : effect;
      };
      apply(
        new Map(
          FAULT_IDS.filter(id => wanted.includes(id)).map(id => [
            id,
            active.get(id) ?? patchOf(id),
          ]),
        ),
      );
    },

    cure({ type }: RouterEvent) {
      const left = [...active].filter(
        ([id, patch]) =>
          !FAULTS[id].curedBy?.includes(type) &&
          !(type === 'radio_toggled' && isUndoneByHand(id, patch)),
      );
      if (left.length < active.size) {
        if (type !== 'radio_toggled') {
          // The session is new, so its old start must not come back.
          delete undo.session?.since;
        }
        apply(new Map(left));
      }
    },
  };
}
