const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** From the lowest layer to the highest. A layer imports only itself and lower layers. */
const LAYERS = [
  ['src/domain'],
  ['src/platform'],
  ['src/db', 'src/ui'],
  ['src/operations'],
  ['src/mcp', 'src/sync'],
  ['src/features'],
  ['src/root'],
  ['app'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Node and Chromium have these built-ins, so no test fails on them. Hermes does not. */
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on at least one platform.' }));

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((target) => ({
    target,
    from: LAYERS.slice(layerIndex)
      .flat()
      .filter((directory) => directory !== target),
  })),
).filter(({ from }) => from.length > 0);

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '.cache', 'dev/public', 'server', '**/*.generated.*']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { typescript: typescriptEslint.plugin },
    rules: {
      'typescript/no-explicit-any': 'error',
      'typescript/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'typescript/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.tsx', 'app', 'src'], from: ['dev', 'test', 'e2e', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/features/**/*-screen', '../*/*-screen'],
              message: "Navigate to another feature's screen instead of importing it.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'drizzle-orm*'] }],
    },
  },
  {
    // Loads the MCP SDK on first use. Jest cannot run import(), and Metro evaluates require lazily.
    files: ['src/mcp/create-router.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
