const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // React Navigation calls header options as functions; it does not mount them as components.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Metro does not tree-shake. Import the single module by its subpath.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'test/**', 'preview/e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'fc.assert'] }] },
  },
];
