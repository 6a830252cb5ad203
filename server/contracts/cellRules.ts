import type { StringSchema } from 'yup';
import {
  customerNumberField,
  emailField,
  normalizeEmail,
} from '../../contract/account';
import {
  activationCodeFlaw,
  normalizeActivationCode,
} from '../../contract/landline';
import { normalizePostcode, postcodeField } from '../../contract/outage';
import type { Column } from './columns';
import { readDate } from './dates';
import { BadCell } from './problems';

type Rule = (text: string) => string;

const MAX_CELL_LENGTH = 255;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

export const FORMAT_AS_TEXT =
  'Format the column as text and fill it again from its source.';

const MANGLED: [form: RegExp, cause: string][] = [
  [/^[+-]?\d+([.,]\d+)?E\+\d+$/i, 'in scientific notation, like 4.93E+11'],
  [/^\d+[.,]00?$/, 'with decimal places'],
  [/^(#{3,}|#(NAME|REF|VALUE|NUM|WERT|BEZUG)[!?]|#N\/?[AV])$/, 'as an error'],
];

function matching(form: RegExp, message: string): Rule {
  return text => {
    if (!form.test(text)) {
      throw new BadCell(message);
    }
    return text;
  };
}

/** The app's own rule, in words for the back office. */
function like(field: StringSchema, message: string): Rule {
  return text => {
    if (!field.isValidSync(text, { strict: true, disableStackTrace: true })) {
      throw new BadCell(message);
    }
    return text;
  };
}

const email = like(emailField(), 'Give one address such as name@example.com.');
const postcode = like(postcodeField(), 'Use 3 to 10 letters and digits.');
const phoneNumber = matching(
  /^\+?\d{3,20}$/,
  'Give one number of 3 to 20 digits, which may start with "+".',
);

function diallingCode(maxDigits: number, example: string): Rule {
  const form = new RegExp(`^[1-9]\\d{0,${maxDigits - 1}}$`);
  const check = matching(form, `Give a code such as ${example}.`);
  return text => check(text.replace(/[\s()]/g, '').replace(/^\+?0*/, ''));
}

/** The SIP rules are the limits that a FRITZ!Box reports. */
const RULES: Record<Column, Rule> = {
  customer_number: like(
    customerNumberField(),
    'Use up to 32 letters and digits, and no signs but space, "-", ".", "/" and "_".',
  ),
  email: text => normalizeEmail(email(text)),
  postcode: text => normalizePostcode(postcode(text)),
  activation_code(text) {
    if (activationCodeFlaw(text)) {
      throw new BadCell('An activation code has 12 letters and digits.');
    }
    return normalizeActivationCode(text);
  },
  phone_number: text =>
    phoneNumber(
      text
        .replace(/^((?:\+|00)\d{1,3})\s*\(0\)/, '$1')
        .replace(/[\s/()\u2010-\u2015-]/g, ''),
    ),
  sip_registrar: matching(
    /^[\w.-]{1,64}$/,
    'The router takes a host name of up to 64 characters, with no "sip:" and no port.',
  ),
  sip_user: matching(
    /^[\w.@-]{4,128}$/,
    'The router takes 4 to 128 ASCII letters, digits, "-", ".", "_" and "@".',
  ),
  sip_password: matching(
    /^[\w.-]{3,64}$/,
    'The router takes 3 to 64 ASCII letters, digits, "-", "." and "_".',
  ),
  sip_proxy: matching(
    /^[\w.-]+(:\d{1,5})?$/,
    'Give a host name with no "sip:", and a port if one is needed.',
  ),
  country_code: diallingCode(3, '49, +49 or 0049'),
  area_code: diallingCode(6, '30 or 030'),
  starts_on: readDate,
  expires_on: readDate,
};

/** ="0301" and '0301 are how spreadsheets are told to keep a leading zero. */
const unwrapped = (cell: string) =>
  cell
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^="([^"]*)"$|^'([+(\d][^@]*)$/, '$1$2')
    .trim();

/** The value as it is stored; empty for an empty cell. Throws `BadCell`. */
export function readCell(column: Column, cell = '') {
  const text = unwrapped(cell);
  if (text === '') {
    return '';
  }
  if (text.length > MAX_CELL_LENGTH) {
    throw new BadCell(`This has more than ${MAX_CELL_LENGTH} characters.`);
  }
  const cause = MANGLED.find(([form]) => form.test(text))?.[1];
  if (cause) {
    throw new BadCell(`A spreadsheet wrote this ${cause}. ${FORMAT_AS_TEXT}`);
  }
  return RULES[column](text);
}
