import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {globals: globals.nodeBuiltin},
    rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error'},
  },
  // console bypasses the serializer that keeps request data out of the log.
  {files: ['src/**'], rules: {'no-console': 'error'}},
];
