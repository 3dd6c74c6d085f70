const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const DEVICE_MODULES = {
  group: [
    '@react-native-community/netinfo',
    'expo-application',
    'expo-audio',
    'expo-clipboard',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-media-library',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-splash-screen',
    'expo-sqlite',
  ],
  message: 'Only src/device imports a device module. Use its gateway.',
};
const HTTP_CLIENT = {
  group: ['axios'],
  allowTypeImports: true,
  message: 'HTTP requests belong in src/shared/api.',
};
const DATA_ACCESS = {
  group: ['@/database/*', '@/shared/api/*Api', 'drizzle-orm'],
  allowTypeImports: true,
  message: 'A screen reads and writes data through hooks.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|drizzle-orm|zustand|i18next|@react-|@expo/|@tanstack/)',
  message: 'src/domain holds pure rules, with no React and no I/O.',
};
const ZOD_4 = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3. Metro bundles every other entry point whole, with all locales.',
};

/** Later entries replace the patterns of earlier ones for the files that both match. */
function restrictPackages(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [ZOD_4, ...patterns] }],
    },
  };
}

/** Forbids imports of the `forbidden` directories of src/ from its `layer` directory. */
function restrictLayer(layer, forbidden) {
  return {
    target: `./src/${layer}`,
    from: forbidden.map((directory) => `./src/${directory}`),
    message: 'Imports go one way: screens, hooks, repositories and sync and gateways, domain.',
  };
}

const UI_LAYERS = ['features', 'navigation', 'shared/components', 'shared/hooks'];

module.exports = defineConfig([
  globalIgnores([
    '.local/',
    '**/.expo/',
    '**/dist/',
    'playwright-report/',
    'server/',
    'src/shared/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.eslint.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.eslint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
      // These parse every imported package, and report what the type checker already reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          name: '__DEV__',
          message: 'The app has no development mode. dev/index.ts passes fakes in.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './e2e', './bench'],
              message: 'The release must work without development code.',
            },
            {
              target: './src/domain',
              from: './src',
              except: ['./domain', './shared/api/types.ts'],
              message: 'src/domain imports only itself and the API types.',
            },
            restrictLayer('device', [...UI_LAYERS, 'services', 'store', 'sync', 'database']),
            restrictLayer('database', [...UI_LAYERS, 'services', 'store', 'sync']),
            restrictLayer('shared/api', [...UI_LAYERS, 'services', 'sync', 'database']),
            restrictLayer('sync', UI_LAYERS),
            restrictLayer('store', UI_LAYERS),
            restrictLayer('services', ['features']),
            restrictLayer('shared', ['features']),
          ],
        },
      ],
    },
  },
  restrictPackages(['src/**/*.{ts,tsx}'], [DEVICE_MODULES, HTTP_CLIENT]),
  restrictPackages(['src/device/**/*.{ts,tsx}'], [HTTP_CLIENT]),
  restrictPackages(['src/shared/api/**/*.ts'], [DEVICE_MODULES]),
  restrictPackages(['src/features/**/*Screen.tsx'], [DEVICE_MODULES, HTTP_CLIENT, DATA_ACCESS]),
  restrictPackages(['src/domain/**/*.ts'], [DEVICE_MODULES, HTTP_CLIENT, FRAMEWORKS]),
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['dev/testing/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', afterEach: 'readonly' } },
  },
  {
    files: ['e2e/**'],
    // Playwright requires a fixture's first parameter to be an object pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
