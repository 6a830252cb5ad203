import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';

/** PostgreSQL cannot store NUL or half of a surrogate pair. */
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export const textField = (maxLength: number) =>
  string()
    .typeError('Must be text.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .matches(STORABLE, 'Contains a character that cannot be saved.');

export const idField = () =>
  string()
    .typeError('Must be text.')
    .matches(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, "-" or "_".');

/** Date.parse turns 30 February into March; parseISO reads more spellings. */
function isOnTheCalendar(text: string) {
  const year = new Date(text).getUTCFullYear();
  return (
    year >= 1900 && year <= 9999 && !Number.isNaN(parseISO(text).getTime())
  );
}

export const instantField = () =>
  string()
    .typeError('Must be text.')
    .datetime({
      allowOffset: true,
      message: 'Use a date and time such as 2027-03-01T08:00:00Z.',
    })
    .test(
      'on-the-calendar',
      'This date does not exist.',
      value => value == null || isOnTheCalendar(value),
    );
