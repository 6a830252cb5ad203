import { isSameNumber } from './numbers';

const BERLIN = { countryCode: '49', areaCode: '30' };

test.each([
  '0301234567',
  '+49301234567',
  '0049301234567',
  '49301234567',
  '301234567',
  '1234567',
])('%s is 030 1234567 in Berlin', spelling => {
  expect(isSameNumber(spelling, '0301234567', BERLIN)).toBe(true);
  expect(isSameNumber('+49301234567', spelling, BERLIN)).toBe(true);
});

test.each([
  '0401234567',
  '+43301234567',
  '03012345678',
  '234567',
  '01234567',
  '',
])('"%s" is another number', spelling =>
  expect(isSameNumber(spelling, '0301234567', BERLIN)).toBe(false),
);
