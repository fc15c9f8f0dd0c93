const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'src/testing/**'];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'The app never imports dev/.' };

/** Forbids the files matching `files` to import the layers of src/ named in `layers`. */
function restrictLayers(files, layers, extraPatterns = []) {
  const layerImports = layers.map((layer) => ({
    group: [`@/${layer}/*`],
    allowTypeImports: true,
    message: 'Imports point down: screens, then components and hooks, then api, storage and services.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...layerImports, ...extraPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', 'dev/.data', 'src/api/generated']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  restrictLayers(['src/**/*.ts', 'src/**/*.tsx', 'App.tsx', 'index.ts'], []),
  restrictLayers(['src/screens/**'], ['api', 'storage']),
  restrictLayers(['src/components/**'], ['screens', 'api', 'storage']),
  restrictLayers(['src/hooks/**'], ['screens', 'components']),
  restrictLayers(['src/api/**', 'src/storage/**', 'src/services/**'], ['screens', 'components', 'hooks']),
  restrictLayers(
    ['src/stats/**'],
    ['screens', 'components', 'hooks', 'context', 'api', 'storage', 'services'],
    [{ group: ['react', 'react-*', 'expo*'], message: 'src/stats/ is plain TypeScript.' }],
  ),
]);
