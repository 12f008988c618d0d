const { builtinModules } = require('node:module');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import those after it, and none before it.
const layers = ['app', 'components', 'hooks', 'store', 'services', 'config', 'domain', 'constants'];
const outsideTheApp = ['server', 'scripts', 'tests', 'bench'];
const zone = (target, from) => ({
  target: `./${target}`,
  from: from.map((folder) => `./${folder}`),
  message: `Imports run one way: ${layers.join(' → ')}, and server → domain.`,
});
const zones = [
  ...layers.map((layer, index) => zone(layer, [...layers.slice(0, index), ...outsideTheApp])),
  zone('server', [...layers.slice(0, layers.indexOf('domain')), 'scripts', 'tests', 'bench']),
];

const nodeModules = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs on a phone, which has no Node.',
};
const interfaceModules = {
  regex: '^@?(expo|react|nativewind)',
  message: 'This code also runs in plain Node. Hand it what it needs of the phone.',
};
const deviceModules = { regex: '(^|/)device(/|$)', message: interfaceModules.message };
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const colour =
  '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(|^(white|black|red|green|blue|gr[ae]y)$/i';
const looseColours = [`Literal[value=${colour}]`, `TemplateElement[value.raw=${colour}]`].map((selector) => ({
  selector,
  message: 'Take the colour from constants/palette.ts.',
}));

const within = (...folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx,js,mjs}`);

module.exports = defineConfig([
  globalIgnores(['dist/', 'data/', '.cache/', '.expo/', 'ios/', 'android/', 'coverage/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // These parse every imported package, for what the type checker or a test run tells sooner.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [...within(...layers, 'server'), '*.ts'],
    ignores: ['constants/palette.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...looseColours],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: within(...layers), rules: forbidImports(nodeModules) },
  {
    files: within('domain', 'constants', 'services/{api,db,sync,work}'),
    rules: forbidImports(nodeModules, interfaceModules, deviceModules),
  },
  {
    files: within('server'),
    rules: { ...forbidImports(interfaceModules), 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: [...within(...outsideTheApp), '*.{js,ts,mts}'], languageOptions: { globals: globals.node } },
  {
    files: within('tests/phone'),
    languageOptions: { globals: globals.jest },
    // A jest.mock factory can only reach another module through require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Expo's rules on process.env are about what Metro inlines.
  {
    files: within(...outsideTheApp),
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);
