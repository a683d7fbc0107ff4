const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreens.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
});

module.exports = {
  // The first screen test of a cold run also transforms React Native.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/unit/**/*.test.js'],
      modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
