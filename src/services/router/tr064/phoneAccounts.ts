import { nullOn, RouterError } from '../errors';
import {
  fieldsOf,
  type Inputs,
  lookUp,
  type Outputs,
  required,
  toInteger,
} from '../soap';
import type { PhoneAccount, PhoneAccountSettings } from '../types';
import { childrenOf, parseXml } from '../xml';
import { readBack, type Session } from './session';

const MAX_SLOTS = 32;

/** The account list has numbers where the single reads have words. */
const REGISTRATIONS: Record<string, PhoneAccount['registration']> = {
  0: 'not_registered',
  1: 'not_registered',
  2: 'registered',
  disabled: 'not_registered',
  'not registered': 'not_registered',
  registered: 'registered',
  connected: 'registered',
};

const registrationOf = (fields: Outputs) =>
  lookUp(REGISTRATIONS, fields['X_AVM-DE_VoIPStatus']) ?? 'unknown';

/** The password is left out: routers may return it real, empty or masked. */
const accountOf = (slot: number, fields: Outputs): PhoneAccount => ({
  slot,
  number: required(fields.VoIPNumber).trim(),
  registrar: required(fields.VoIPRegistrar).trim(),
  user: required(fields.VoIPUsername).trim(),
  proxy: fields.VoIPOutboundProxy?.trim() ?? '',
  registration: registrationOf(fields),
});

const isUsed = ({ number, registrar, user }: PhoneAccount) =>
  Boolean(number || registrar || user);

const parseAccountList = (xml: string) =>
  childrenOf(parseXml(xml, 'AccountList'), 'Account')
    .map(fieldsOf)
    .map(fields =>
      accountOf(required(toInteger(fields.VoIPAccountIndex)), fields),
    );

export function createPhoneAccounts(session: Session) {
  const read = async (action: string, inputs?: Inputs) =>
    session.read(session.service('X_VoIP'), action, inputs);

  const readSlot = async (slot: number) =>
    accountOf(
      slot,
      await read('X_AVM-DE_GetVoIPAccount', { VoIPAccountIndex: slot }),
    );

  async function allSlots() {
    const { MaxVoIPNumbers } = await read('GetMaxVoIPNumbers');
    const length = Math.min(required(toInteger(MaxVoIPNumbers)), MAX_SLOTS);
    return Array.from({ length }, (_, slot) => slot);
  }

  async function readSlotBySlot() {
    const { ExistingVoIPNumbers } = await read('GetExistingVoIPNumbers');
    const count = required(toInteger(ExistingVoIPNumbers));
    const accounts: PhoneAccount[] = [];
    for (const slot of await allSlots()) {
      const account = await readSlot(slot).catch(nullOn('refused'));
      if (account && isUsed(account)) {
        accounts.push(account);
      }
    }
    // An empty slot may give a fault. A used one must not pass for free.
    if (accounts.length < count) {
      throw new RouterError('bad_reply');
    }
    return accounts;
  }

  async function getPhoneRegistration(slot: number) {
    const reply = await read('X_AVM-DE_GetVoIPStatus', {
      VoIPAccountIndex: slot,
    }).catch(nullOn('unsupported'));
    return reply ? registrationOf(reply) : (await readSlot(slot)).registration;
  }

  async function getPhoneAccounts() {
    const reply = await read('X_AVM-DE_GetVoIPAccounts').catch(
      nullOn('unsupported'),
    );
    const listed = reply
      ? parseAccountList(required(reply['X_AVM-DE_VoIPAccountList']))
      : await readSlotBySlot();
    if (listed.length > MAX_SLOTS) {
      throw new RouterError('bad_reply');
    }
    const accounts = listed.filter(isUsed);
    for (const account of accounts) {
      if (reply && account.registration === 'unknown') {
        account.registration = await getPhoneRegistration(account.slot);
      }
    }
    // Some routers list their empty slots too, others only the used ones.
    const slots =
      accounts.length < listed.length
        ? listed.map(({ slot }) => slot)
        : await allSlots();
    const freeSlots = slots.filter(
      slot => !accounts.some(account => account.slot === slot),
    );
    return { accounts, freeSlots };
  }

  const writePhone = (slot: number, settings: PhoneAccountSettings) =>
    session.state.oneChangeAtATime(async () => {
      await session.write(
        session.service('X_VoIP'),
        'X_AVM-DE_AddVoIPAccount',
        {
          VoIPAccountIndex: slot,
          VoIPRegistrar: settings.registrar,
          VoIPNumber: settings.number,
          VoIPUsername: settings.user,
          VoIPPassword: settings.password,
          VoIPOutboundProxy: settings.proxy,
          VoIPSTUNServer: '',
        },
      );
      await readBack(async () => {
        const { accounts } = await getPhoneAccounts();
        const held = accounts.find(account => account.slot === slot);
        return (['number', 'registrar', 'user', 'proxy'] as const).every(
          field => held?.[field] === settings[field],
        );
      });
    });

  return { getPhoneAccounts, getPhoneRegistration, writePhone };
}
