import { array, boolean, type InferType, number, object, string } from 'yup';
import type { Account } from '../../../contract/account';
import {
  type Landline as ProviderLandline,
  normalizeSerial,
} from '../../../contract/landline';

/** What the provider last said, less the passwords. */
const lineSchema = object({
  serial: string().defined(),
  porting: boolean().required(),
  startsOn: string().nullable().defined(),
  today: string().required(),
  phoneNumber: string().nullable().defined(),
  countryCode: string().defined(),
  areaCode: string().defined(),
  accounts: array(
    object({
      number: string().required(),
      registrar: string().required(),
      user: string().required(),
      proxy: string().defined(),
    }),
  ).required(),
});
export type Line = InferType<typeof lineSchema>;

/**
 * Holds the customer's own answers and what neither the provider nor the
 * router can tell. Whether a number is registered is never saved.
 */
export const recordSchema = object({
  owner: string().required(),
  started: boolean().required(),
  codeSent: boolean().required(),
  refusal: object({
    reason: string()
      .oneOf([
        'unknown_code',
        'expired',
        'no_phone_service',
        'too_many_attempts',
        'other',
      ] as const)
      .required(),
    message: string().defined(),
  })
    .nullable()
    .defined(),
  line: lineSchema.nullable().defined(),
  /** The provider once said that the number was still to be ported. */
  wasPorting: boolean().required(),
  /** The serial that the owner agreed to move to. */
  moveTo: string().nullable().defined(),
  byHand: string()
    .oneOf([
      'not_configurable',
      'no_telephony',
      'no_password',
      'refused',
      'chosen',
    ] as const)
    .nullable()
    .defined(),
  labelSerial: string().defined(),
  /** The customer has typed the settings into the router. */
  entered: boolean().required(),
  /** The app has seen every number in the router. */
  wasHeld: boolean().required(),
  rewritten: boolean().required(),
  gaveUp: boolean().required(),
  /** When our latest request for the router's button runs out. */
  confirmingUntil: number().required(),
  test: string()
    .oneOf(['plug_in', 'call_out', 'call_in', 'passed'] as const)
    .required(),
});
export type LandlineRecord = InferType<typeof recordSchema>;

export const GUEST = 'guest';

export const ownerOf = (account: Account | null) =>
  account?.customerNumber ? `${account.id}/${account.customerNumber}` : GUEST;

export const EMPTY_ROUTER = {
  entered: false,
  wasHeld: false,
  rewritten: false,
  gaveUp: false,
  test: 'plug_in',
} as const;

export const blankRecord = (owner: string): LandlineRecord => ({
  owner,
  started: false,
  codeSent: false,
  refusal: null,
  line: null,
  wasPorting: false,
  moveTo: null,
  byHand: null,
  labelSerial: '',
  confirmingUntil: 0,
  ...EMPTY_ROUTER,
});

function lineOf(answer: ProviderLandline): Line | null {
  const { status, settings = [] } = answer;
  return status === 'none'
    ? null
    : {
        serial: normalizeSerial(answer.routerSerial ?? ''),
        porting: status === 'pending',
        startsOn: answer.startsOn ?? null,
        today: answer.today,
        phoneNumber: answer.phoneNumber,
        countryCode: settings.find(one => one.countryCode)?.countryCode ?? '',
        areaCode: settings.find(one => one.areaCode)?.areaCode ?? '',
        accounts: settings.map(one => ({
          number: one.number,
          registrar: one.registrar,
          user: one.user,
          proxy: one.proxy,
        })),
      };
}

/** Equal for two lines that a router would hold in the same way. */
export const setUpKey = (line: Line | null) =>
  JSON.stringify([line?.serial, line?.accounts]);

/** Progress made on another router, or with other numbers, no longer counts. */
export function withAnswer(
  record: LandlineRecord,
  answer: ProviderLandline,
): LandlineRecord {
  const line = lineOf(answer);
  return {
    ...record,
    line,
    wasPorting: record.wasPorting || answer.status === 'pending',
    ...(line && { codeSent: false, refusal: null }),
    ...(setUpKey(line) !== setUpKey(record.line) && EMPTY_ROUTER),
  };
}

/** Set up by hand on a router that the app cannot read. */
export const isBlind = ({ byHand }: LandlineRecord) =>
  byHand === 'not_configurable' ||
  byHand === 'no_telephony' ||
  byHand === 'no_password';
