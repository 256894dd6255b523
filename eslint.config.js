const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const tooling = ['./dev', './test', './bench'];

// Each folder, with the folders that it may not import.
const forbiddenImports = {
  './index.js': ['./content', './server', ...tooling],
  './app': ['./content', './server', ...tooling],
  './src': ['./app', './content', './server', ...tooling],
  './rules': ['./app', './src', './content', './server', ...tooling],
  './content': ['./app', './src', './server', ...tooling],
  './server': ['./app', './src', ...tooling],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(forbiddenImports).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['*.config.js', '{server,content,dev,test,bench,scripts}/**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{app,src}/**/*.test.{js,jsx}', 'test/app/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
]);
