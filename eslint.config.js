const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** `shared` imports no feature, and a feature imports another only through its index.ts. */
function buildLayerZones(root) {
  const features = readdirSync(path.join(__dirname, root, 'features'));
  return [
    { target: `${root}/shared`, from: `${root}/features` },
    ...features.map((feature) => ({
      target: `${root}/features/${feature}`,
      from: `${root}/features`,
      except: [`./${feature}`, ...features.map((other) => `./${other}/index.ts`)],
      message: 'Import another feature through its index.ts.',
    })),
  ];
}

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
            { target: './src/store', from: './src/features' },
            ...buildLayerZones('./src'),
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
    files: ['portal/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './portal/src', from: ['./dev', './test'] },
            {
              target: './portal/src',
              from: './src',
              except: ['./shared/api/generated', './shared/theme/colors.ts'],
              message: 'The portal takes only the API types and the colour tokens from the app.',
            },
            ...buildLayerZones('./portal/src'),
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
