import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A layer may import its neighbours and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'state'],
  ['services'],
  ['theme', 'i18n', 'types'],
  ['domain'],
].map((layer) => layer.map((folder) => `src/${folder}`));

const SHIPPED = ['index.ts', 'App.tsx', 'src', 'functions', 'admin', 'account', 'content', 'plugins', 'scripts'];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1).flat() })),
  { target: ['functions', 'admin', 'content'], from: 'src', except: ['./domain', './theme/tokens.ts'] },
  { target: ['index.ts', 'App.tsx', 'src'], from: ['functions', 'admin', 'account', 'content'] },
  { target: 'account', from: 'src', except: ['./domain', './i18n', './services/storeUrls.ts'] },
  { target: SHIPPED, from: ['dev', 'test'], message: 'A release must build without dev/ and test/.' },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', '**/.cache/', '**/.data/', 'test-results/']),
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.node.json'] } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })] },
    rules: {
      eqeqeq: 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['App.tsx', 'src/**', 'admin/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|valibot$|fast-deep-equal$|moment$|fuse\\.js$|@orama/|node-diff3$)',
              message: 'Rules stay pure.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
          ':matches(NewExpression, CallExpression)[callee.name=/^(Date|moment)$/][arguments.length=0]',
        ].map((selector) => ({ selector, message: 'Rules take the time and the seed as arguments.' })),
      ],
    },
  },
  { files: ['test/**/*.{ts,tsx}', '**/*.{js,cjs}', '*.config.ts'], extends: [typescript.configs.disableTypeChecked] },
  { files: ['test/**/*.{ts,tsx}', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
