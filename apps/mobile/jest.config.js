const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'mobx',
  'arktype',
  'arkregex',
  '@ark',
  'ofetch',
  'destr',
  'ufo',
  '@shopify/flash-list',
  'sonner-native',
  'lucide-react-native',
  'fast-check',
  'pure-rand',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _watchPlugins, passWithNoTests: _passWithNoTests, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName: platform,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/test/setup.js'],
  };
}

// Code without platform differences runs once; screens and native adapters run under both presets.
module.exports = {
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts']),
  ],
};
