import fc from 'fast-check';
import { readLabelCode, readLabelCodes, typedLabelSchema } from './label';

test.each([
  ['00040E-02005e100001', '02005E100001'],
  ['J251.123.45.678.901\n', 'J251.123.45.678.901'],
  ['S2209Y12345678', 'S2209Y12345678'],
  ['DPP:C:81/1;M:02005e100001;K:MDkw;;', '02005E100001'],
  ['DPP:I:SN=4774LH2b4044;M:02005e100001;K:MDkw;;', '4774LH2B4044'],
])('%j gives the serial %s', (code, serial) => {
  expect(readLabelCode(code)).toEqual({ label: { serial } });
});

test.each([
  ['https://provider.example/manual', 'link'],
  ['WIFI:T:WPA;;', 'unusable_wifi'],
  ['DPP:K:MDkw;;', 'no_details'],
  ['4023125028045', 'unrelated'],
  ['', 'unrelated'],
])('%j is explained as %s', (code, problem) => {
  expect(readLabelCode(code)).toEqual({ problem });
});

test('an overlong code is refused unread', () => {
  const code = `WIFI:S:Home;${'X:y;'.repeat(1000)}`;
  expect(readLabelCode(code)).toEqual({ problem: 'unrelated' });
});

test('the codes in one frame add up, and a stray one does no harm', () => {
  const codes = [
    'www.provider.example',
    '00040E-02005E100001',
    'WIFI:S:Home;;',
  ];
  expect(readLabelCodes(codes)).toMatchObject({
    label: { serial: '02005E100001', wifi: [{ ssid: 'Home' }] },
  });
  expect(readLabelCodes([])).toBeNull();
});

test('any text ends in a usable label or a named problem', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'S:',
      'P:',
      'T:WPA;',
      'M:',
      'I:SN=',
      ';',
      '\\',
      '"',
      '%',
      '%C3',
      '\ud800',
      '02005E100001',
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const start = fc.constantFrom('', 'WIFI:', 'WIFI:S:', 'DPP:', '00040E-');
  const seen = new Set();
  fc.assert(
    fc.property(start, fc.array(piece), (prefix, pieces) => {
      const { label, problem } = readLabelCode(prefix + pieces.join(''));
      seen.add(problem ?? Object.keys(label).join());
      const texts = label?.wifi?.map(({ ssid }) => ssid) ?? [
        problem ?? label.serial,
      ];
      texts.forEach(text => expect(text).toMatch(/[^]/));
    }),
    { seed: 1, numRuns: 10_000 },
  );
  expect([...seen].sort()).toEqual([
    'no_details',
    'serial',
    'unrelated',
    'unusable_wifi',
    'wifi',
  ]);
});

test('a typed serial ends as the scanned one does', async () => {
  const typed = { model: ' Box ', serial: '00040e-0200 5e10 0001' };
  expect(await typedLabelSchema.validate(typed)).toEqual({
    model: 'Box',
    serial: '02005E100001',
  });
  await expect(
    typedLabelSchema.validate({ model: 'Box', serial: '?!' }),
  ).rejects.toThrow('at least four');
});
