const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
];

const sharedConfig = {
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
  };
}

module.exports = {
  // The first screen test of a worker also pays for transforming React Native.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...sharedConfig, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
