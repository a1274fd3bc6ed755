const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(
  (feature, _, features) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...features.map((other) => `./${other}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  }),
);

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/generated', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
            { target: ['./src/shared', './src/store'], from: './src/features' },
            ...featureZones,
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name=/^(allowFontScaling|numberOfLines)$/]',
          message: 'Text follows the system font size and is never cut off.',
        },
        {
          selector: "MemberExpression[object.name='Alert']",
          message: 'Use showDialog.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
