/** Takes away what Node has and a phone lacks. Import it before the app. */
const remove = (owner, names: string) =>
  names.split(' ').forEach(name => delete owner[name]);

remove(
  global,
  'TextDecoder structuredClone crypto fetch Buffer FinalizationRegistry ReadableStream',
);
remove(
  Intl,
  'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames Locale',
);
remove(Array.prototype, 'toSorted toSpliced');
remove(Array, 'fromAsync');
remove(Object, 'groupBy');
remove(Map, 'groupBy');
remove(Set.prototype, 'union intersection difference isSubsetOf');
remove(String.prototype, 'isWellFormed toWellFormed');

// React Native's own versions, which do less.
const { URL, URLSearchParams } = jest.requireActual(
  'react-native/Libraries/Blob/URL',
);
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');
Object.assign(global, { URL, URLSearchParams, AbortController, AbortSignal });
