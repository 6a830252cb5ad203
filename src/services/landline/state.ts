import { createObservable } from '../observable';
import {
  blankRecord,
  GUEST,
  type LandlineRecord,
  ownerOf,
  recordSchema,
  setUpKey,
} from './record';
import {
  type LandlineParts,
  type Run,
  type Sighting,
  throwIfStopped,
} from './run';
import { forgetSecrets, secretsOf } from './secrets';
import type { Stage } from './types';
import { viewOf } from './view';

export const CHECKING: Stage = { name: 'working', work: 'checking' };

/** The signed-in owner's record, the router's latest word, and their view. */
export function openState(parts: LandlineParts) {
  const { storage, account, device } = parts;
  const store = storage.open<LandlineRecord | null>({
    key: 'landline',
    schema: recordSchema.nullable().defined(),
    initial: null,
  });
  const owner = () => ownerOf(account.current.get());
  const recordFor = (who: string, saved = store.get()) =>
    saved?.owner === who
      ? saved
      : // A guest who skipped the step is still reminded after signing in.
        {
          ...blankRecord(who),
          started: saved?.owner === GUEST && saved.started,
        };
  const record = () => recordFor(owner());
  const subject = () => owner() + setUpKey(record().line);

  let stage = CHECKING;
  let latest: { subject: string; sighting: Sighting } | null = null;
  const currentView = () =>
    viewOf(
      record(),
      latest?.subject === subject() ? latest.sighting : null,
      stage,
    );
  const view = createObservable(currentView());
  const publish = () => view.set(currentView());
  store.subscribe(publish);

  function show(next: Stage) {
    stage = next;
    publish();
  }

  /** Once its signal aborts, a run can change nothing. */
  function startRun(signal: AbortSignal): Run {
    const who = owner();
    return {
      ...parts,
      signal,
      secrets: secretsOf(device.keychain, who),
      record: () => recordFor(who),
      save: change =>
        store.update(saved => {
          throwIfStopped({ signal });
          // Someone whose session has run out keeps their progress.
          if (who === GUEST && saved && saved.owner !== GUEST) {
            return saved;
          }
          const next = { ...recordFor(who, saved), ...change };
          return JSON.stringify(next) === JSON.stringify(saved) ? saved : next;
        }),
      show(next) {
        if (!signal.aborted) {
          show(next);
        }
      },
      saw(sighting) {
        if (!signal.aborted) {
          latest = { subject: subject(), sighting };
          publish();
        }
      },
    };
  }

  return {
    view,
    owner,
    record,
    show,
    startRun,
    async erase() {
      latest = null;
      await forgetSecrets(device.keychain);
      await store.reset();
      publish();
    },
  };
}
