import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const noStandIns = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
  message: 'Shipped code takes stand-ins as arguments and never imports them.',
};
const featureInternals = {
  regex: '^@/features/[^/]+/',
  message: "Use a feature through its index.ts, and a feature's own files by relative path.",
};
const layers = (...names) => ({
  regex: `^@/(${names.join('|')})(/|$)`,
  message: 'Imports point one way: features, then stores and services, then api, then domain.',
});
const restrict = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [noStandIns, ...patterns] }] },
});

export default tseslint.config(
  { ignores: ['**/.expo', '**/.cache', '**/dist', 'android', 'ios', 'functions/lib'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrict(['index.ts', 'App.tsx', 'src/**', 'tools/**'], featureInternals),
  restrict(['src/{components,theme,i18n}/**'], layers('features')),
  restrict(['src/{services,stores}/**'], layers('features', 'components', 'navigation')),
  restrict(['src/api/**'], layers('features', 'components', 'navigation', 'stores', 'services')),
  restrict(
    ['src/domain/**'],
    { regex: '^@/', message: 'The domain stands on nothing else in the app.' },
    { regex: '^(react|expo|firebase|axios)', message: 'The domain has no React and no I/O.' },
  ),
  restrict(['functions/src/**'], {
    regex: '^@/(?!domain/|api/schemas/)',
    message: 'The functions take only the domain and the schemas from the app.',
  }),
);
