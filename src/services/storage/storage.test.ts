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

describe('the check after launch', () => {
  /** Every item takes long enough for a pause, in which `meanwhile` runs. */
  function slowPhoneWith(text, meanwhile = async () => undefined) {
    let now = 0;
    const clock = {
      now: () => (now += 10),
      sleep: jest.fn(async ms => (ms === 0 ? meanwhile() : undefined)),
    };
    return { ...phoneWith({ numbers: text }), clock };
  }

  test('pauses within a long list, and keeps all of it', async () => {
    const phone = slowPhoneWith('{"format":1,"data":[1,2,3]}');
    const storage = await openStorage(phone);
    const store = storage.open(numbers);
    await storage.checkAll();
    expect(phone.clock.sleep).toHaveBeenCalledWith(0);
    expect(store.get()).toEqual([1, 2, 3]);
  });

  test('does not undo what is saved during a pause', async () => {
    const phone = slowPhoneWith('{"format":1,"data":[1]}', () =>
      store.update(list => [...list, 2]),
    );
    const storage = await openStorage(phone);
    const store = storage.open(numbers);
    await storage.checkAll();
    expect(store.get()).toEqual([1, 2]);
  });

  test.each(['[1,"2"]', '[1,null]', '{}'])('sets %s aside', async data => {
    const text = `{"format":1,"data":${data}}`;
    const phone = slowPhoneWith(text);
    const storage = await openStorage(phone);
    const store = storage.open(numbers);
    await storage.checkAll();
    await store.set([5]);
    expect(storage.damagedKeys.get()).toEqual(['numbers']);
    expect(Object.values(phone.saved)).toContain(text);
  });
});
