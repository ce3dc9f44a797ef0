const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** What each folder may import, besides itself. dev/ and test/ may import anything. */
const MAY_IMPORT = {
  app: ['components', 'contexts', 'lib', 'constants', 'domain'],
  components: ['contexts', 'lib', 'constants', 'domain'],
  contexts: ['lib', 'constants', 'domain'],
  lib: ['contexts', 'constants', 'domain'],
  constants: ['domain'],
  functions: ['domain'],
  domain: [],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
  message: 'Imports run one way: app → components → lib → domain ← functions.',
}));

const clientSdk = { regex: '^@?firebase(/|$)', message: 'Only lib/ talks to Firebase.' };
const serverSdk = { regex: '^(firebase-(admin|functions)|node:)', message: 'This is server code.' };
const userInterface = { regex: '^@?(react|expo)', message: 'This code also runs on the server.' };
const everyIcon = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>, or Metro bundles every icon.',
};

const paperThemes = {
  regex: '^react-native-paper$',
  importNamePattern: '^MD[23](Light|Dark)Theme$',
  message: "Paper's Babel plugin cannot map this export, so Metro would bundle all of Paper.",
};

function forbid(folders, patterns) {
  return {
    files: folders.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/build', '**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  forbid(
    ['app', 'components', 'contexts', 'constants'],
    [clientSdk, serverSdk, everyIcon, paperThemes],
  ),
  forbid(['lib'], [serverSdk, everyIcon]),
  forbid(['domain'], [clientSdk, serverSdk, userInterface]),
  forbid(['functions'], [clientSdk, userInterface]),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's route types and Playwright's fixtures are declared in these ways.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
