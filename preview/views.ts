import type { HomeChange, HomeView } from './protocol';

export const CONFIRMATIONS = ['off', 'button', 'busy', 'blocked'] as const;
export const SLOT_PRESETS = ['empty', 'another', 'full'] as const;

export interface TelephonySwitches {
  confirmation: (typeof CONFIRMATIONS)[number];
  refusesSettings: boolean;
  oldFirmware: boolean;
}

export interface PhoneAccountView {
  index: number;
  number: string;
  username: string;
  status: 'registered' | 'registering' | 'not registered';
}

export interface Letter {
  /** What activating this customer's landline leads to. */
  outcome: string;
  customerNumber: string;
  email: string;
  activationCode: string;
  numbers: string[];
}

/** All that the controls show. */
export interface PreviewView extends HomeView {
  telephony: TelephonySwitches & { accounts: PhoneAccountView[] };
  letters: Letter[];
  /** The latest few, newest first. */
  mails: { to: string; subject: string; text: string }[];
}

export interface TelephonyChange extends Partial<TelephonySwitches> {
  /** Replaces the router's phone accounts. */
  slots?: (typeof SLOT_PRESETS)[number];
  /** Replaces them with this number, under an earlier provider's settings. */
  staleNumber?: string;
}

export interface PreviewChange extends HomeChange {
  telephony?: TelephonyChange;
}
