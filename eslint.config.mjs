import eslintReact from '@eslint-react/eslint-plugin';
import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'app/e2e/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,cjs,mjs}', '**/*.config.{ts,mts}'];

const SYSTEM_TIME_RESTRICTIONS = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Read the time from the injected Clock.' }));

const RAW_TEXT_RESTRICTION = {
  selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
  message: 'Text outside a Text component crashes on a phone.',
};

const FLEX_BASIS_RESTRICTION = {
  selector:
    "ObjectExpression:has(> Property[key.name='flexBasis']):has(> Property[key.name='flexGrow']) > Property[key.name='flexShrink']",
  message:
    'Yoga ignores the flexBasis of a sole child that grows and shrinks, so its row never wraps on a phone.',
};

export default defineConfig(
  globalIgnores(['data/', 'screenshots/', '**/dist/', '**/test-results/', 'app/android/', 'app/ios/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['*/src/**'],
    ignores: [...TEST_FILES, 'core/src/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYSTEM_TIME_RESTRICTIONS,
        RAW_TEXT_RESTRICTION,
        FLEX_BASIS_RESTRICTION,
      ],
    },
  },
  {
    files: ['*/src/**'],
    ignores: [...TEST_FILES, 'server/src/commands/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read process.env.' },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    plugins: { '@eslint-react': eslintReact, 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@eslint-react/no-leaked-conditional-rendering': 'error',
      '@eslint-react/no-missing-key': 'error',
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
