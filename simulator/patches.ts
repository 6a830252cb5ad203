type Tree = Record<string, unknown>;

const isTree = (value: unknown): value is Tree =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Later patches win. Objects are merged; arrays and null replace. */
export function mergePatches<T extends object>(...patches: T[]): T {
  const merged: Tree = {};
  for (const [key, value] of patches.flatMap(patch => Object.entries(patch))) {
    const earlier = merged[key];
    merged[key] =
      isTree(earlier) && isTree(value) ? mergePatches(earlier, value) : value;
  }
  return merged as T;
}

/** What `state` holds in each place that `patch` sets. */
export function valuesUnder<T extends object>(patch: T, state: object): T {
  return Object.fromEntries(
    Object.entries(patch).map(([key, value]) => {
      const held = (state as Tree)[key];
      return [
        key,
        isTree(value) && isTree(held) ? valuesUnder(value, held) : held,
      ];
    }),
  ) as T;
}
