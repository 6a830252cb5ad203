import {
  activationCodeField,
  normalizeActivationCode,
  normalizeSerial,
} from '../../../contract/landline';
import { ApiError } from '../api/api';
import { createQueue } from '../tasks';
import { advance } from './advance';
import { supportNotes } from './notes';
import { fetchLandline, refreshFromProvider } from './provider';
import { readLandline, type Verdict } from './reading';
import { EMPTY_ROUTER, GUEST, type LandlineRecord } from './record';
import {
  accountStage,
  type Consent,
  type LandlineParts,
  type Run,
  stageAfter,
} from './run';
import { CHECKING, openState } from './state';
import type { Landline, Stage } from './types';

const AFTER = { plug_in: 'call_out', call_out: 'call_in' } as const;
const WAITS: Stage['name'][] = ['working', 'press_button', 'registering'];
const SUCCESSES: Stage['name'][] = ['test_call', 'done'];

function byHandReasonAt(stage: Stage): LandlineRecord['byHand'] {
  switch (stage.name) {
    case 'router_unsuitable':
      return stage.reason;
    case 'router_unreachable':
      return 'not_configurable';
    case 'router_password':
      return 'no_password';
    default:
      return 'chosen';
  }
}

export function createLandline(parts: LandlineParts): Landline {
  const { account, router } = parts;
  const state = openState(parts);
  const stage = () => state.view.get().stage;
  const inOrder = createQueue();
  /** Covers the latest action, and any reading that began after it. */
  let scope = new AbortController();
  let actions = 0;
  let isShown = false;
  let shownSerial = '';

  /** Stops whatever is under way. The job starts once that has wound down. */
  function takeOver(job: (signal: AbortSignal) => Promise<void>) {
    scope.abort();
    scope = new AbortController();
    const { signal } = scope;
    actions += 1;
    return inOrder(() => job(signal)).finally(() => (actions -= 1));
  }

  function act(prepare?: (run: Run) => Promise<void>, consent?: Consent) {
    const owner = state.owner();
    isShown = true;
    state.show(CHECKING);
    return takeOver(async signal => {
      if (owner !== state.owner()) {
        return;
      }
      const run = state.startRun(signal);
      try {
        // The customer's answer counts even if they have left since.
        const lasting = state.startRun(new AbortController().signal);
        await lasting.save({ started: true });
        await prepare?.(lasting);
        if (!signal.aborted) {
          run.saw(null);
          run.show(await advance(run, one => (shownSerial = one), consent));
        }
      } catch (error) {
        run.show(stageAfter(error));
      }
    });
  }

  /** A second tap, or a screen that is out of date, answers nothing. */
  const answer = async (
    to: Stage['name'],
    change: Partial<LandlineRecord>,
    consent?: Omit<Consent, 'serial'>,
  ) => {
    if (stage().name === to) {
      await act(run => run.save(change), { serial: shownSerial, ...consent });
    }
  };

  function stop(at: Stage) {
    if (WAITS.includes(stage().name)) {
      state.show(at);
    }
    return takeOver(async () => undefined);
  }

  /** A step that is still on screen must not go on showing success. */
  function withdrawSuccess(run: Run, verdict: Verdict) {
    if (!SUCCESSES.includes(stage().name)) {
      return;
    }
    if (verdict.state === 'settings_lost') {
      run.show({ name: 'settings_lost' });
    } else if (verdict.state === 'not_registered') {
      run.show({ ...verdict, name: 'not_registered' });
    }
  }

  async function read(): ReturnType<Landline['read']> {
    const run = state.startRun(scope.signal);
    // An action under way has newer word from the provider than this would get.
    if (actions === 0 && state.owner() !== GUEST) {
      await refreshFromProvider(run).catch(() => undefined);
    }
    const verdict = await readLandline(run);
    if (run.signal.aborted) {
      return read();
    }
    withdrawSuccess(run, verdict);
    return { ...verdict, numbers: state.view.get().numbers };
  }

  function clear() {
    state.show(accountStage(account.current.get()) ?? CHECKING);
    return takeOver(state.erase);
  }

  let knownOwner = state.owner();
  account.current.subscribe(() => {
    const waitsForAccount = ['sign_in_needed', 'link_needed'].includes(
      stage().name,
    );
    if (state.owner() === knownOwner && !waitsForAccount) {
      return;
    }
    knownOwner = state.owner();
    const notReady = accountStage(account.current.get());
    state.show(notReady ?? CHECKING);
    if (isShown && !notReady) {
      act();
    } else {
      stop(stage());
    }
  });

  return {
    view: state.view,
    resume: () => act(),
    pause() {
      isShown = false;
      return stop(CHECKING);
    },
    async cancelConfirmation() {
      if (stage().name === 'press_button') {
        await stop({ name: 'not_confirmed', reason: 'cancelled' });
      }
    },

    async submitCode(typed) {
      activationCodeField().validateSync(typed);
      await act(async run => {
        if (!accountStage(account.current.get())) {
          await run.secrets.keepCode(normalizeActivationCode(typed));
          await run.save({ codeSent: true, refusal: null });
        }
      });
    },

    async setUpByHand(labelSerial) {
      const from = stage();
      if (from.name === 'working') {
        return;
      }
      const hasNoOwnSerial =
        from.name === 'router_unreachable' ||
        (from.name === 'router_unsuitable' && from.serialNeeded);
      return act(run =>
        run.save({
          ...EMPTY_ROUTER,
          rewritten: run.record().rewritten,
          byHand: byHandReasonAt(from),
          ...(hasNoOwnSerial &&
            labelSerial && { labelSerial: normalizeSerial(labelSerial) }),
        }),
      );
    },
    setUpAutomatically: () => act(run => run.save({ byHand: null })),
    confirmEntered: () => answer('by_hand', { entered: true }),
    confirmMove: () => answer('on_other_router', {}, { move: true }),
    restore: () => answer('settings_lost', EMPTY_ROUTER),
    replaceSettings() {
      const asked = stage();
      const replace = asked.name === 'other_settings' ? asked.numbers : [];
      return answer('other_settings', {}, { replace });
    },

    async passTestStep(step) {
      const asked = stage();
      if (asked.name !== 'test_call' || asked.step !== step) {
        return;
      }
      if (step === 'call_in') {
        return answer('test_call', { test: 'passed' });
      }
      const run = state.startRun(scope.signal);
      await run.save({ test: AFTER[step] }).then(
        () => run.show({ name: 'test_call', step: AFTER[step] }),
        error => run.show(stageAfter(error)),
      );
    },

    async readSettings() {
      const { settings: [first, ...others] = [] } = await fetchLandline(
        account.call,
      );
      if (!first) {
        throw new ApiError('bad_reply');
      }
      return {
        countryCode: first.countryCode || null,
        areaCode: first.areaCode || null,
        accounts: [first, ...others],
      };
    },

    read,
    supportNotes: () =>
      supportNotes(state.view.get(), state.record(), router.saved.get()),
    async sync() {
      if (actions === 0) {
        await read();
      }
    },
    clear,
  };
}
