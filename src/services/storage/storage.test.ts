import { array, number } from 'yup';
import { systemClock } from '../clock';
import { openStorage, StorageError } from './storage';

function phoneWith(saved = {}) {
  return {
    saved,
    clock: systemClock,
    keychain: { removeAll: jest.fn() },
    keyValues: {
      readAll: async () => ({ ...saved }),
      write: jest.fn(async (key, value) => {
        saved[key] = value;
      }),
      remove: async key => {
        delete saved[key];
      },
    },
  };
}
const numbers = {
  key: 'numbers',
  schema: array(number().required()).required(),
  initial: [],
};

test('simultaneous updates all survive a restart', async () => {
  const phone = phoneWith();
  const store = (await openStorage(phone)).open(numbers);
  await Promise.all([1, 2, 3].map(n => store.update(list => [...list, n])));
  expect((await openStorage(phone)).open(numbers).get()).toEqual([1, 2, 3]);
});

test('the keychain is wiped on the first launch only', async () => {
  const phone = phoneWith();
  await openStorage(phone);
  await openStorage(phone);
  expect(phone.keychain.removeAll).toHaveBeenCalledTimes(1);
});

test.each([
  ['cut off', '{"format":1,"data":[1,'],
  ['of the wrong shape', '{"format":1,"data":["1"]}'],
  ['without a format', '[1]'],
  ['null', 'null'],
  ['from a later release', '{"format":2,"data":[1]}'],
])('data that is %s is set aside with a notice', async (_, text) => {
  const phone = phoneWith({ numbers: text });
  const storage = await openStorage(phone);
  const store = storage.open(numbers);
  expect(store.get()).toEqual([]);
  await store.set([7]);
  expect(storage.damagedKeys.get()).toEqual(['numbers']);
  expect(Object.values(phone.saved)).toContain(text);
});

test('damaged data is not overwritten while it cannot be copied', async () => {
  const phone = phoneWith({ numbers: '{' });
  phone.keyValues.write.mockRejectedValue(new Error('disk full'));
  const store = (await openStorage(phone)).open(numbers);
  await expect(store.set([7])).rejects.toThrow(StorageError);
  expect(phone.saved.numbers).toBe('{');
  expect(store.get()).toEqual([]);
});

test('an older format is upgraded', async () => {
  const phone = phoneWith({ numbers: '{"format":1,"data":5}' });
  const storage = await openStorage(phone);
  const store = storage.open({ ...numbers, upgrades: [one => [one]] });
  expect(store.get()).toEqual([5]);
});
