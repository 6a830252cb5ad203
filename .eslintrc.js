const tests = ['**/*.test.*', '**/testing/**'];

const neverOnAPhone = {
  group: [
    '**/simulator/**',
    '**/preview/**',
    '**/server/**',
    '**/cli/**',
    '**/testing/**',
    'node:*',
  ],
  message: 'This must not reach a phone bundle.',
};
const hardware = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-passkey',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webview',
    'react-native-wifi-reborn',
    'react-native-zeroconf',
  ],
  message: 'Only src/device imports a hardware library.',
};
const react = {
  group: ['react', 'react-*', '@react-*/*', '@tanstack/*'],
  message: 'Services and the contract are free of React.',
};
const layersAbove = (...layers) => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: 'Imports run one way: screens, hooks, services, contract.',
});
const banImports = (files, patterns) => ({
  files,
  excludedFiles: [...tests, '**/*.web.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [neverOnAPhone, ...patterns] },
    ],
  },
});

const child = ':matches(JSXElement, JSXFragment) > JSXExpressionContainer';
const text =
  ':matches(Literal[value=type(string)], TemplateLiteral, CallExpression[callee.name="t"])';
const bareTexts = [
  'JSXText[value=/\\S|^ +$/]',
  `${child} > ${text}`,
  `${child} > LogicalExpression > ${text}.right`,
  `${child} > ConditionalExpression > ${text}:not(.test)`,
];
const insideText = 'JSXElement[openingElement.name.name=/^(AppText|Label)$/] *';
const missingOnPhones = 'React Native lacks this, or has only a part of it.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  env: { es2022: true },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    banImports(['App.tsx', 'src/**'], [hardware]),
    banImports(['src/hooks/**'], [hardware, layersAbove('screens')]),
    banImports(['src/device/**'], [layersAbove('screens', 'hooks')]),
    banImports(
      ['src/services/**'],
      [
        react,
        layersAbove('screens', 'components', 'navigation', 'hooks', 'device'),
      ],
    ),
    banImports(['contract/**'], [react, layersAbove('src')]),
    {
      files: ['App.tsx', 'src/**', 'contract/**'],
      excludedFiles: [...tests, '**/*.web.*', 'src/device/random.ts'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'structuredClone',
            'crypto',
            'TextDecoder',
            'URL',
            'URLSearchParams',
            'Buffer',
          ].map(name => ({ name, message: missingOnPhones })),
          { name: 'fetch', message: 'Send requests through the device.' },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            ['AbortSignal', 'timeout'],
            ['AbortSignal', 'any'],
            ['signal', 'reason'],
            ['signal', 'throwIfAborted'],
            ['Intl', 'RelativeTimeFormat'],
            ['Intl', 'ListFormat'],
            ['Intl', 'Segmenter'],
          ].map(([object, property]) => ({
            object,
            property,
            message: missingOnPhones,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `:matches(${bareTexts}):not(${insideText})`,
            message: 'A phone draws text only inside AppText.',
          },
        ],
      },
    },
    {
      files: ['**/*.test.*'],
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
  ],
};
