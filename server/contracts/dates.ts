import { isExists } from 'date-fns/isExists';
import { BadCell } from './problems';

const FIX = 'Write it as year-month-day, such as 2027-03-31.';

/** A zone could move the day, so it is allowed only with midnight. */
const TIME_OF_DAY =
  /(?:,? |T)(?:00:00(?::00(?:\.0+)?)?(?:Z|[+-]\d\d:?\d\d)|\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M)?)$/i;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$|^(\d{4})()(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const NAMED_MONTH = [
  /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ -](?<name>\p{L}+)\.?,?[ -](?<year>\d{4}|\d\d)$/u,
  /^(?<name>\p{L}+)\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4}|\d\d)$/u,
];

const MONTHS = [
  'january januar jänner',
  'february februar',
  'march märz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map(names => names.split(' '));

const monthNamed = (name: string) =>
  MONTHS.findIndex(names =>
    names.some(full => name.length >= 3 && full.startsWith(name.toLowerCase())),
  ) + 1;

function partsOf(text: string) {
  const [, ...yearFirst] = YEAR_FIRST.exec(text) ?? [];
  if (yearFirst.length > 0) {
    const [year = '', , month, day] = yearFirst.filter(p => p !== undefined);
    return { year, month: Number(month), day: Number(day) };
  }

  const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    const [a, b] = [Number(first), Number(second)];
    // Where dates are written with dots, the day comes first.
    const dayFirst = mark === '.' || a > 12 || a === b;
    return dayFirst
      ? { year, month: b, day: a }
      : { year, month: a, day: b, ambiguous: b <= 12 };
  }

  const named = NAMED_MONTH.map(form => form.exec(text)?.groups).find(Boolean);
  const month = monthNamed(named?.name ?? '');
  return named?.year && month
    ? { year: named.year, month, day: Number(named.day) }
    : undefined;
}

/** Gives YYYY-MM-DD. Quotes the cell only once it is known to be a date. */
export function readDate(cell: string) {
  const text = cell.replace(/\s+/g, ' ').replace(TIME_OF_DAY, '');
  const parts = partsOf(text);
  if (!parts) {
    throw new BadCell(
      /^\d{5}$/.test(text)
        ? `This is a spreadsheet's day count, not a date. ${FIX}`
        : `This is not a date. ${FIX}`,
    );
  }
  const { year, month, day, ambiguous } = parts;
  if (year.length === 2) {
    throw new BadCell(`${text} has a two-digit year. ${FIX}`);
  }
  if (Number(year) < 1900 || !isExists(Number(year), month - 1, day)) {
    throw new BadCell(`This day is not on the calendar. ${FIX}`);
  }
  const iso = (...rest: number[]) =>
    [year, ...rest.map(part => String(part).padStart(2, '0'))].join('-');
  if (ambiguous) {
    throw new BadCell(
      `${text} can be read in two ways. Write ${iso(day, month)} or ${iso(month, day)}.`,
    );
  }
  return iso(month, day);
}
