import type {
  ActivationReply,
  LandlineErrorCode,
  PhoneSettings,
} from '../../contract/landline';
import { today } from '../clock';
import type { Context } from '../context';
import type { ContractNumberRow } from '../contracts/tables';
import { decryptSipPassword } from '../secrets';
import type { Line } from './store';
import type { ActivationRow } from './tables';

const reasons: Record<LandlineErrorCode, string> = {
  not_linked: 'Add your customer number to your account first.',
  no_phone_service: 'Your contract does not include a landline.',
  unknown_code:
    'We do not know this code for your contract. Compare it with your letter.',
  expired: 'This code has expired. Our support can give you a new one.',
  too_many_attempts: 'Too many wrong codes. Please wait before you try again.',
  in_use_elsewhere: 'Your landline is already set up on another router.',
  code_required: 'Enter the activation code from your contract letter.',
};

export const failure = (
  context: Context,
  errorCode: LandlineErrorCode,
): ActivationReply => ({
  status: 'failed',
  phoneNumber: null,
  error: reasons[errorCode],
  errorCode,
  today: today(context),
});

const phoneSettings = (
  { settings }: Context,
  row: ContractNumberRow,
): PhoneSettings => ({
  number: row.phoneNumber,
  registrar: row.sipRegistrar,
  user: row.sipUser,
  password: decryptSipPassword(settings.secretKey, row.sipPasswordEncrypted),
  proxy: row.sipProxy,
  countryCode: row.countryCode,
  areaCode: row.areaCode,
});

export function describeLine(
  context: Context,
  { contract, numbers }: Line,
  { status, routerSerial }: ActivationRow,
) {
  const facts = {
    status,
    phoneNumber: numbers[0]?.phoneNumber ?? null,
    today: today(context),
    routerSerial,
  };
  return status === 'active'
    ? {
        ...facts,
        startsOn: contract.startsOn ?? undefined,
        settings: numbers.map(row => phoneSettings(context, row)),
      }
    : // A later import may have removed the date, which makes the line due.
      { ...facts, startsOn: contract.startsOn ?? facts.today };
}
