const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const onPhone = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  // The built packages are ES modules, which Jest cannot require.
  moduleNameMapper: {
    '^@react-navigation/([\\w-]+)$':
      '<rootDir>/node_modules/@react-navigation/$1/src',
    '^(@react-native-vector-icons/[\\w-]+)/static$':
      '<rootDir>/node_modules/$1/src/static',
    '^@react-native-async-storage/async-storage$':
      '<rootDir>/node_modules/@react-native-async-storage/async-storage/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-native|@react-navigation)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(system|phone)\\.test\\.'],
    },
    { ...onNode, displayName: 'system', testMatch: ['**/*.system.test.ts'] },
    { ...onPhone, testMatch: ['**/*.phone.test.ts?(x)'] },
    // The preset loads React Native's iOS files. The whole app runs on Android's too.
    {
      ...onPhone,
      testMatch: ['<rootDir>/App.phone.test.tsx'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
};
