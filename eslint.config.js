import expoConfig from 'eslint-config-expo/flat.js';
import esX from 'eslint-plugin-es-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];

const restrictDirectories = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message,
});

const DEVELOPMENT_CODE = {
  regex: '^((\\.\\./)+(dev|test|bench)/|@barazda/dev)',
  message: 'Production code does not import dev/, test/ or bench/.',
};
const CORE_INTERNALS = {
  regex: '^((\\.\\./)+core/|@barazda/core/)',
  message: 'Import core as @barazda/core.',
};
const PLATFORM_MODULES = {
  regex: '^(react|expo|firebase|@firebase|@react-native|node:|@barazda/(frontend|backend))',
  message: 'core is pure JavaScript: no React, Firebase or I/O.',
};
const DEVICE_MODULES = {
  regex:
    '^(firebase|@firebase|@react-native-async-storage|@react-native-community/netinfo|expo-(camera|crypto|document-picker|file-system|image-manipulator|image-picker|keep-awake|location|sensors|sharing|web-browser))(/|$)',
  message: 'Only services/ imports Firebase, AsyncStorage or a device API.',
};

function defineImportBoundary(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, CORE_INTERNALS, ...patterns] },
      ],
    },
  };
}

/** Node and Chromium have these built-ins, so no test would notice that Hermes lacks them. */
const HERMES_RULES = Object.keys(esX.rules).filter((name) =>
  /^no-(array-prototype-tosorted|array-fromasync|(object|map)-groupby|promise-(try|withresolvers)|regexp-(escape|v-flag)|set-prototype-|uint8array-|arraybuffer-prototype-transfer|resizable-and-growable|iterator|math-sumprecise|intl-(displaynames|durationformat|listformat|locale|pluralrules|relativetimeformat|segmenter|supportedvaluesof)$)/.test(
    name,
  ),
);

const FRONTEND_DIRECTION = 'Imports go one way: screens → hooks → services → core.';
const BACKEND_DIRECTION = 'Imports go one way: routes → services → models → core.';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/.data/',
    'frontend/{android,ios}/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // These rules parse every dependency; the bundlers and knip report the same faults.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': 'error',
      'prefer-const': 'error',
    },
  },
  {
    // The React Compiler's rules assume that compiler, which the app does not use.
    rules: Object.fromEntries(
      expoConfig
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((name) => /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(name))
        .map((name) => [name, 'off']),
    ),
  },
  {
    files: ['*.{js,cjs}', '{backend,bench,dev,test}/**', 'frontend/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,frontend}/**/*.test.{js,jsx}', 'test/{jest,screens}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright names its fixture callback `use` and requires a destructured first parameter.
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },

  {
    files: ['{core,frontend}/src/**'],
    ignores: TEST_FILES,
    plugins: { 'es-x': esX },
    rules: {
      ...Object.fromEntries(HERMES_RULES.map((name) => [`es-x/${name}`, 'error'])),
      // Without type information, a method is otherwise found only on a literal.
      ...Object.fromEntries(
        HERMES_RULES.filter((name) => /^no-(array|set|uint8array)-prototype/.test(name)).map(
          (name) => [`es-x/${name}`, ['error', { aggressive: true }]],
        ),
      ),
    },
  },

  defineImportBoundary(['core/**'], PLATFORM_MODULES),
  defineImportBoundary(['backend/**', 'frontend/**']),
  defineImportBoundary(['backend/services/**'], restrictDirectories(['routes'], BACKEND_DIRECTION)),
  defineImportBoundary(
    ['backend/models/**'],
    restrictDirectories(['routes', 'middleware', 'services'], BACKEND_DIRECTION),
  ),
  defineImportBoundary(['frontend/src/**'], DEVICE_MODULES),
  defineImportBoundary(
    ['frontend/src/screens/**'],
    DEVICE_MODULES,
    restrictDirectories(['services'], FRONTEND_DIRECTION),
  ),
  defineImportBoundary(
    ['frontend/src/components/**'],
    DEVICE_MODULES,
    restrictDirectories(['screens', 'services'], FRONTEND_DIRECTION),
  ),
  defineImportBoundary(
    ['frontend/src/hooks/**'],
    DEVICE_MODULES,
    restrictDirectories(['screens'], FRONTEND_DIRECTION),
  ),
  defineImportBoundary(
    ['frontend/src/services/**'],
    restrictDirectories(['screens', 'hooks'], FRONTEND_DIRECTION),
  ),

  {
    files: ['frontend/src/{screens,components}/**'],
    ignores: [...TEST_FILES, '**/AppModal.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Use a colour token from constants/.',
        },
        {
          selector: 'ImportSpecifier[imported.name="Modal"]',
          message: 'Use AppModal, which waits for the previous modal to be dismissed.',
        },
      ],
    },
  },
]);
