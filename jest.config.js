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
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.phone.test.ts?(x)'],
      transformIgnorePatterns: [
        '/node_modules/(?!react-native|@react-native|@react-navigation)',
      ],
      modulePathIgnorePatterns: ['<rootDir>/dist'],
    },
  ],
};
