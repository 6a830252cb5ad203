import lock from '../../package-lock.json';
import { dependencies, devDependencies } from '../../package.json';

test('every library is pinned to the version in the lock file', () => {
  const pinned = { ...dependencies, ...devDependencies };
  const locked = Object.keys(pinned).map(name => [
    name,
    lock.packages[`node_modules/${name}`]?.version,
  ]);
  expect(pinned).toEqual(Object.fromEntries(locked));
});

test('the lock file names no registry', () => {
  const tied = Object.values(lock.packages).filter(entry => entry.resolved);
  expect(tied).toEqual([]);
});
