const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'marked',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  // A worker grows past 1 GB otherwise, and then can need more than Jest's 500 ms to exit.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/nodeEnvironment.js',
      transform: { '\\.(tsx?|esm\\.js)$': '<rootDir>/test/esbuildTransformer.js' },
      transformIgnorePatterns: ['node_modules/(?!marked/)'],
      modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/nativeModuleMocks.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
      modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist'],
    },
  ],
};
