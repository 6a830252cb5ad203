import type { Observable } from '../observable';
import type { PhoneAccountSettings, RouterClient } from '../router/types';

export type Work = 'checking' | 'asking_provider' | 'writing';

export type CodeRefusal =
  | 'unknown_code'
  | 'expired'
  | 'no_phone_service'
  | 'too_many_attempts'
  | 'other';

export type Unsuitable = 'not_configurable' | 'no_telephony';
export type ByHandReason = Unsuitable | 'no_password' | 'refused';

export type ConfirmationFailure = 'cancelled' | 'expired' | 'busy' | 'blocked';

export type Silence =
  | { cause: 'no_internet' }
  | { cause: 'phone_outage'; text: string; expectedEndAt: string | null }
  /** Neither, so Support takes over. */
  | { cause: 'unexplained' };

export type TestStep = 'plug_in' | 'call_out' | 'call_in';

/** What the step shows. Each comment names the actions that lead on. */
export type Stage =
  | { name: 'working'; work: Work }
  /** Sign in, or link the customer number, then `resume`. */
  | { name: 'sign_in_needed' }
  | { name: 'link_needed' }
  /** `resume`; where `byHand`, also `setUpByHand` with the label's serial. */
  | { name: 'router_unreachable'; byHand: boolean }
  /** Log in to `client`, then `resume`; or `setUpByHand`. */
  | { name: 'router_password'; client: RouterClient }
  /** `setUpByHand`, with the label's serial where `serialNeeded`. */
  | {
      name: 'router_unsuitable';
      reason: Unsuitable;
      serialNeeded: boolean;
    }
  /** Free `missing` slots in the router and `resume`, or `setUpByHand`. */
  | { name: 'no_free_slot'; missing: number }
  /** Run the analysis, then `resume`. */
  | { name: 'line_down' }
  /** `submitCode`. After a refusal, `message` is the provider's reason. */
  | { name: 'code'; refusal: { reason: CodeRefusal; message: string } | null }
  /** `resume` asks again, with the same code. Skipping loses nothing. */
  | { name: 'provider_unreachable' }
  /** `confirmMove`; or join the other router's WiFi and `resume`. */
  | { name: 'on_other_router' }
  /** `startsOn` is YYYY-MM-DD. `resume` on the day; Support if `overdue`. */
  | { name: 'porting'; startsOn: string; overdue: boolean }
  /** The router has these with other settings: `replaceSettings`, or skip. */
  | { name: 'other_settings'; numbers: string[] }
  /** The router has lost the settings, as after a reset: `restore`. */
  | { name: 'settings_lost' }
  /** Goes on by itself, or `cancelConfirmation`. `deadline` is wall time. */
  | {
      name: 'press_button';
      deadline: number;
      byButton: boolean;
      dialCode: string | null;
    }
  /** `resume`, or `setUpByHand`. */
  | { name: 'not_confirmed'; reason: ConfirmationFailure }
  /** Show `readSettings`, then `confirmEntered`. */
  | {
      name: 'by_hand';
      reason: ByHandReason | 'chosen';
      /** Numbers that were entered, but that the router does not hold as given. */
      notFound?: string[];
    }
  /** Goes on by itself. `deadline` is wall time. */
  | { name: 'registering'; deadline: number }
  /** `resume` waits again; Support gets `supportNotes`. */
  | ({ name: 'not_registered' } & Silence)
  /** `passTestStep`. A failed call leads to guided help and changes nothing. */
  | { name: 'test_call'; step: TestStep }
  | { name: 'done'; confirmedBy: 'router' | 'you' }
  /** Anything else, for `describeError`. Then `resume`. */
  | { name: 'error'; error: unknown };

/** `unreadable`: the router does not tell, so the test call decides. */
export type FactState = 'open' | 'running' | 'done' | 'failed' | 'unreadable';

export type Facts = Record<
  'codeAccepted' | 'settingsHeld' | 'registered' | 'testCall',
  FactState
>;

/** `unchecked`: set up earlier, but the router has not confirmed it today. */
export type Status = 'none' | 'pending' | 'active' | 'failed' | 'unchecked';

export type NumberState =
  /** The router has not been asked, or cannot be. */
  | 'unchecked'
  | 'missing'
  | 'other_settings'
  /** In the router, which does not tell whether it is registered. */
  | 'held'
  | 'not_registered'
  | 'registered';

export interface NumberView {
  number: string;
  state: NumberState;
}

export interface LandlineView {
  stage: Stage;
  facts: Facts;
  status: Status;
  numbers: NumberView[];
  /** The card on Home. `porting` waits for `startsOn`; null is no card. */
  reminder:
    | { kind: 'unfinished' }
    | { kind: 'porting'; startsOn: string; due: boolean; overdue: boolean }
    | null;
  /** The number was moved here, so the old router must be unplugged. */
  moved: boolean;
}

/** The landline as it is now. Reading it writes nothing to the router. */
export type LandlineReading = { numbers: NumberView[] } & (
  | { state: 'none' }
  /** Open the step. */
  | { state: 'unfinished' }
  | { state: 'registered' }
  /** Registration cannot be read, but a test call has worked. */
  | { state: 'confirmed_by_you' }
  | ({ state: 'not_registered' } & Silence)
  /** Open the step, which offers to restore them. */
  | { state: 'settings_lost' }
  | {
      state: 'unreadable';
      reason: 'router_unreachable' | 'router_password' | 'other_router';
    }
);

export interface ManualSettings {
  countryCode: string | null;
  areaCode: string | null;
  accounts: PhoneAccountSettings[];
}

/**
 * An action resolves when the step next needs the customer. Failures become
 * the stage; only `submitCode` and `readSettings` reject.
 */
export interface Landline {
  view: Observable<LandlineView>;
  /** Call when the step is shown, and for every "Try again". */
  resume(): Promise<void>;
  /** Call when the step is left or skipped. Stops waiting and writing. */
  pause(): Promise<void>;
  /** Rejects with ValidationError, before sending, unless the form is right. */
  submitCode(typed: string): Promise<void>;
  /** The serial counts only where the router does not report its own. */
  setUpByHand(labelSerial?: string): Promise<void>;
  /** Undoes `setUpByHand`, or a router's refusal. */
  setUpAutomatically(): Promise<void>;
  confirmMove(): Promise<void>;
  replaceSettings(): Promise<void>;
  restore(): Promise<void>;
  cancelConfirmation(): Promise<void>;
  /** From the provider, with the passwords. Keep them out of any cache. */
  readSettings(): Promise<ManualSettings>;
  confirmEntered(): Promise<void>;
  passTestStep(step: TestStep): Promise<void>;

  /** For the analysis summary and Help. */
  read(): Promise<LandlineReading>;
  /** The facts as plain sentences, one a line, without secrets. */
  supportNotes(): string;
  /** Brings the view up to date, and writes nothing to the router. */
  sync(): Promise<void>;
  /** For sign-out and "clear local data". */
  clear(): Promise<void>;
}
