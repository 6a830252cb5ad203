import { attachmentSchema } from '../../../contract/cases';
import { caseFormSchema, fittedNotes, isRecent } from './caseForm';

const read = changes =>
  caseFormSchema('DE').validateSync({
    topic: 'Internet',
    description: 'Ten letter',
    callbackPhone: '',
    ...changes,
  });

test.each([
  ['030 23125 111', '+493023125111'],
  [' (030) 23125-111 ', '+493023125111'],
  ['0049 30 23125111', '+493023125111'],
  ['+44 20 7946 0000', '+442079460000'],
  ['  ', null],
])('the callback number "%s" is sent as %s', (typed, sent) =>
  expect(read({ callbackPhone: typed }).callbackPhone).toBe(sent),
);

test.each(['12', 'call me', '+49', '030 23125111 ext. 4'])(
  '"%s" is no callback number',
  callbackPhone => expect(() => read({ callbackPhone })).toThrow('area code'),
);

test('a description has 10 to 1,000 characters', () => {
  expect(() => read({ description: ' Too short ' })).toThrow('at least 10');
  expect(() => read({ description: 'x'.repeat(1001) })).toThrow('at most');
  expect(read({ description: 'x'.repeat(1000) })).toBeDefined();
});

test('an analysis is recent for 24 hours', () => {
  const run = { startedAt: '2027-01-01T08:00:00Z' };
  expect(isRecent(run, Date.parse('2027-01-02T07:59:59Z'))).toBe(true);
  expect(isRecent(run, Date.parse('2027-01-02T08:00:00Z'))).toBe(false);
});

test('any notes fit an attachment', () => {
  const notes = [...Array(40).fill('Yes'), '', 'a\0b', `x${'📞'.repeat(900)}`];
  const answers = fittedNotes(notes);
  const attachment = { phoneModel: null, fixesTried: [], answers };
  expect(attachmentSchema.isValidSync(attachment)).toBe(true);
  expect(answers.at(-1)).toContain('📞');
});
