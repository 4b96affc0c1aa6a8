// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(@?react-native|@react-navigation|lucide-react-native|d3-)[^/]*',
  'internmap',
  'react-error-boundary',
  'tinybase',
  'uuid',
];

function createProject(displayName, platform, testExtension) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`**/*.test.${testExtension}`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  // A first render on a cold transform cache exceeds the default of 5 s.
  testTimeout: 120_000,
  projects: [
    createProject('logic', 'ios', 'ts'),
    ...['ios', 'android'].map(platform => ({
      ...createProject(platform, platform, 'tsx'),
      setupFilesAfterEnv: ['<rootDir>/test/setupNativeLibraries.ts'],
    })),
  ],
};
