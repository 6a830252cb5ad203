import { checkText, DIGITS, Fault, type TextLimit } from '../faults';
import type { RouterState } from '../state';
import { toXml } from '../xml';
import type { Action, Actions, Context, Outputs } from './types';

const SLOTS = 10;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const WORD = `${DIGITS}${LETTERS}${LETTERS.toLowerCase()}-._`;
const STATUS_ORDER = ['disabled', 'not registered', 'registered'];

const accountLimits: Record<string, TextLimit> = {
  VoIPNumber: { min: 1, max: 128, allowed: `${DIGITS}+` },
  VoIPUsername: { min: 4, max: 128, allowed: `${WORD}@` },
  VoIPPassword: { min: 3, max: 64, allowed: WORD },
  VoIPRegistrar: { min: 1, max: 64, allowed: WORD },
  VoIPSTUNServer: { min: 0, max: 255, allowed: `${WORD}:` },
};
const clientLimits: Record<string, TextLimit> = {
  'X_AVM-DE_ClientUsername': { min: 4, max: 64, allowed: WORD },
  'X_AVM-DE_ClientPassword': { min: 8, max: 64, allowed: WORD },
};

const slotOf = ({ arg }: Context) => Number(arg('VoIPAccountIndex'));
const accountAt = (state: RouterState, index: number) =>
  state.phone.accounts.find(account => account.index === index);

function statusAt(state: RouterState, index: number): string {
  if (!accountAt(state, index)) {
    return 'disabled';
  }
  const registeredAt = state.phone.registrations[index]?.registeredAt;
  return typeof registeredAt === 'number' ? 'registered' : 'not registered';
}

function checkSlot(context: Context): void {
  if (slotOf(context) >= SLOTS) {
    throw new Fault(501);
  }
}

function clearSlot({ phone }: RouterState, index: number): void {
  phone.accounts = phone.accounts.filter(account => account.index !== index);
  delete phone.registrations[index];
}

function accountFields(state: RouterState, index: number, password?: string) {
  const account = accountAt(state, index);
  return {
    VoIPRegistrar: account?.registrar ?? '',
    VoIPNumber: account?.number ?? '',
    VoIPUsername: account?.username ?? '',
    ...(password === undefined ? {} : { VoIPPassword: password }),
    VoIPOutboundProxy: account?.outboundProxy ?? '',
    VoIPSTUNServer: account?.stunServer ?? '',
  };
}

function limitOutputs(): Outputs {
  return Object.fromEntries(
    Object.entries({ ...accountLimits, ...clientLimits }).flatMap(
      ([name, { min, max, allowed }]) => [
        [`${name}MinChars`, min],
        [`${name}MaxChars`, max],
        [`${name}AllowedChars`, allowed],
      ],
    ),
  );
}

function diallingCode(kind: 'country' | 'area'): Actions {
  const [title, short] =
    kind === 'country' ? ['CountryCode', 'LKZ'] : ['AreaCode', 'OKZ'];
  const code = `X_AVM-DE_${short}`;
  const prefix = `${code}Prefix`;
  const whole = `VoIP${title}`;
  const store = ({ phone }: RouterState, lead: string, digits: string) => {
    phone[`${kind}Prefix`] = lead;
    phone[`${kind}Code`] = digits;
  };
  const setter = (names: string[], write: Action['write']): Action => ({
    in: Object.fromEntries(names.map(name => [name, 'string'])),
    prepare: ({ arg }) =>
      names.forEach(name =>
        checkText(arg(name), { min: 0, max: 10, allowed: DIGITS }),
      ),
    write,
  });
  return {
    [`X_AVM-DE_GetVoIPCommon${title}`]: {
      read: ({ state: { phone } }) => ({
        [code]: phone[`${kind}Code`],
        [prefix]: phone[`${kind}Prefix`],
      }),
    },
    [`X_AVM-DE_SetVoIPCommon${title}`]: setter(
      [code, prefix],
      ({ state, arg }) => store(state, arg(prefix), arg(code)),
    ),
    [`GetVoIPCommon${title}`]: {
      read: ({ state: { phone } }) => ({
        [whole]:
          phone[`${kind}Code`] && phone[`${kind}Prefix`] + phone[`${kind}Code`],
      }),
    },
    [`SetVoIPCommon${title}`]: setter([whole], ({ state, arg }) => {
      const digits = arg(whole).replace(/^0+/, '');
      store(state, '0'.repeat(arg(whole).length - digits.length), digits);
    }),
  };
}

export const telephony: Actions = {
  GetInfoEx: { read: limitOutputs },
  GetMaxVoIPNumbers: { read: () => ({ MaxVoIPNumbers: SLOTS }) },
  GetExistingVoIPNumbers: {
    read: ({ state }) => ({ ExistingVoIPNumbers: state.phone.accounts.length }),
  },
  'X_AVM-DE_GetVoIPAccounts': {
    newFirmwareOnly: true,
    read({ state }) {
      const Account = Array.from({ length: SLOTS }, (_unused, index) => ({
        VoIPAccountIndex: index,
        ...accountFields(state, index),
        'X_AVM-DE_VoIPStatus': STATUS_ORDER.indexOf(statusAt(state, index)),
      }));
      const list = toXml({ AccountList: { Account } });
      return { 'X_AVM-DE_VoIPAccountList': `${list}\n` };
    },
  },
  'X_AVM-DE_GetVoIPAccount': {
    in: { VoIPAccountIndex: 'ui2' },
    prepare(context) {
      checkSlot(context);
      // An empty slot may give a fault or empty fields; each firmware shows one.
      const { state } = context;
      if (state.oldFirmware && !accountAt(state, slotOf(context))) {
        throw new Fault(713);
      }
    },
    read(context) {
      const { state } = context;
      const index = slotOf(context);
      return {
        ...accountFields(state, index, accountAt(state, index) ? '****' : ''),
        'X_AVM-DE_VoIPStatus': statusAt(state, index),
      };
    },
  },
  'X_AVM-DE_GetVoIPStatus': {
    newFirmwareOnly: true,
    in: { VoIPAccountIndex: 'ui2' },
    prepare: checkSlot,
    read: context => ({
      'X_AVM-DE_VoIPStatus': statusAt(context.state, slotOf(context)),
    }),
  },
  'X_AVM-DE_AddVoIPAccount': {
    in: {
      VoIPAccountIndex: 'ui2',
      VoIPRegistrar: 'string',
      VoIPNumber: 'string',
      VoIPUsername: 'string',
      VoIPPassword: 'string',
      VoIPOutboundProxy: 'string',
      VoIPSTUNServer: 'string',
    },
    prepare(context) {
      checkSlot(context);
      for (const [name, limit] of Object.entries(accountLimits)) {
        checkText(context.arg(name), limit);
      }
    },
    write(context) {
      const { state, arg } = context;
      const index = slotOf(context);
      clearSlot(state, index);
      state.phone.accounts.push({
        index,
        registrar: arg('VoIPRegistrar'),
        number: arg('VoIPNumber'),
        username: arg('VoIPUsername'),
        password: arg('VoIPPassword'),
        outboundProxy: arg('VoIPOutboundProxy'),
        stunServer: arg('VoIPSTUNServer'),
      });
      state.phone.accounts.sort((a, b) => a.index - b.index);
    },
  },
  'X_AVM-DE_DelVoIPAccount': {
    in: { VoIPAccountIndex: 'ui2' },
    prepare: checkSlot,
    write: context => clearSlot(context.state, slotOf(context)),
  },
  'X_AVM-DE_GetNumbers': {
    read({ state }) {
      const Item = state.phone.accounts.map(({ number, index }) => ({
        Number: number,
        Type: 'eVoIP',
        Index: index,
        Name: '',
      }));
      return { NumberList: `${toXml({ List: { Item } })}\n` };
    },
  },
  ...diallingCode('country'),
  ...diallingCode('area'),
};
