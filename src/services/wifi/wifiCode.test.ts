import fc from 'fast-check';
import { readWifiCode, writeWifiCode } from './wifiCode';

const pairs = code => readWifiCode(code).map(({ ssid, key }) => [ssid, key]);

test.each([
  ['WIFI:T:WPA;S:Home;P:secret123;;', [['Home', 'secret123']]],
  ['wifi:p:secret123;x:y;s: Home ;t:wpa2', [[' Home ', 'secret123']]],
  ['WIFI:S:a\\;b\\:c;T:WPA;P:x\\\\y\\,z\\"123;;', [['a;b:c', 'x\\y,z"123']]],
  ['WIFI:S:Home;T:WPA;P:"12345678";;', [['Home', '12345678']]],
  ['WIFI:S:Home;T:WPA;P:100% sure;;', [['Home', '100% sure']]],
  [
    'WIFI:S:"Home";T:WPA;P:"secret123";;',
    [
      ['"Home"', '"secret123"'],
      ['Home', 'secret123'],
    ],
  ],
  [
    'WIFI:S:My%20Home;T:WPA;P:se%3Bcret12;;',
    [
      ['My%20Home', 'se%3Bcret12'],
      ['My Home', 'se;cret12'],
    ],
  ],
  [`WIFI:S:${'%C3%BC'.repeat(8)};;`, [['üüüüüüüü', '']]],
])('reads %s', (code, expected) => {
  expect(pairs(code)).toEqual(expected);
});

test.each([
  ['T:SAE;P:secret123', 'wpa3'],
  ['T:WPA;R:1;P:secret123', 'wpa3'],
  ['P:secret123', 'wpa'],
  ['T:WEP;P:abcde', 'wep'],
  ['T:nopass;P:ignored', 'open'],
])('%s means %s', (fields, security) => {
  expect(readWifiCode(`WIFI:S:Home;${fields};;`)[0].security).toBe(security);
});

test.each([
  'WIFI:T:WPA;P:secret123;;',
  'WIFI:T:WPA;S:Home;P:short;;',
  'WIFI:T:WPA2-EAP;S:Office;P:secret123;;',
  `WIFI:S:${'ü'.repeat(17)};;`,
  'S:Home;;',
])('refuses %s', code => {
  expect(readWifiCode(code)).toBeNull();
});

test('whatever is written reads back as the first reading', () => {
  const awkward = fc.constantFrom(...'\\;,:"% 20aFSP');
  const network = fc.record({
    ssid: fc.string({
      unit: fc.oneof(awkward, fc.constantFrom('ü', '📶')),
      minLength: 1,
      maxLength: 8,
    }),
    key: fc.string({ unit: awkward, minLength: 8, maxLength: 63 }),
    security: fc.constantFrom('wpa', 'wpa3'),
    hidden: fc.boolean(),
  });
  fc.assert(
    fc.property(network, one => {
      expect(readWifiCode(writeWifiCode(one))[0]).toEqual(one);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
