const path = require('node:path');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const LUCIDE_DIRECTORY = path.dirname(require.resolve('lucide-react-native'));

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test-support/jest-setup.ts'],
    // Metro compiles `import()` itself, so the app's Babel preset leaves it unchanged.
    transform: {
      [SOURCE_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|react-native-zoom-toolkit|'),
    ),
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${LUCIDE_DIRECTORY}/icons/$1.js` },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // With a cold cache, the first test of a file also compiles the routes.
  testTimeout: 120_000,
  projects: [
    createProject('ios'),
    // One run of the app config test covers both platforms.
    { ...createProject('android'), testPathIgnorePatterns: ['/node_modules/', '/app-config.test.ts'] },
  ],
};
