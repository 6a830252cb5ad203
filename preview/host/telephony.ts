import type {
  PhoneAccount,
  RouterPatch,
  RouterState,
} from '../../simulator/router/state';
import type { PhoneAccountView, PreviewView, TelephonyChange } from '../views';

export const OTHER_REGISTRAR = 'sip.other.example';

const TAKEN_SLOTS = { empty: 0, another: 1, full: 10 };

const foreignAccount = (index: number, number: string): PhoneAccount => ({
  index,
  number,
  registrar: OTHER_REGISTRAR,
  username: `other${index}`,
  password: 'other-secret',
  outboundProxy: '',
  stunServer: '',
});

function accountsFor({ slots, staleNumber }: TelephonyChange) {
  if (staleNumber) {
    const account = foreignAccount(0, staleNumber);
    return [{ ...account, registrar: 'sip.former.example' }];
  }
  return (
    slots &&
    Array.from({ length: TAKEN_SLOTS[slots] }, (_unused, index) =>
      foreignAccount(index, `0302312590${index}`),
    )
  );
}

export function telephonyPatch(change: TelephonyChange): RouterPatch {
  const { confirmation } = change;
  const obstructed = confirmation === 'busy' || confirmation === 'blocked';
  return {
    oldFirmware: change.oldFirmware,
    faults: { refusePhoneWrites: change.refusesSettings },
    phone: { accounts: accountsFor(change) },
    secondFactor: confirmation && {
      mode: confirmation === 'off' ? 'off' : 'phone_writes',
      obstacle: obstructed ? confirmation : null,
      request: null,
    },
  };
}

function statusOf(
  { phone }: RouterState,
  index: number,
): PhoneAccountView['status'] {
  const registration = phone.registrations[index];
  if (typeof registration?.registeredAt === 'number') {
    return 'registered';
  }
  return registration?.dueAt ? 'registering' : 'not registered';
}

export function telephonyView(state: RouterState): PreviewView['telephony'] {
  const { mode, obstacle } = state.secondFactor;
  return {
    confirmation: mode === 'off' ? 'off' : (obstacle ?? 'button'),
    refusesSettings: state.faults.refusePhoneWrites,
    oldFirmware: state.oldFirmware,
    accounts: state.phone.accounts.map(({ index, number, username }) => ({
      index,
      number,
      username,
      status: statusOf(state, index),
    })),
  };
}
