import fc from 'fast-check';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

fc.configureGlobal({seed: 20270109});

// React Navigation's stack imports InteractionManager, which logs this warning once in every test file.
const IGNORED_WARNING_PREFIX = 'InteractionManager has been deprecated';
const logWarning = console.warn;

console.warn = (message, ...args) => {
  if (!String(message).startsWith(IGNORED_WARNING_PREFIX)) {
    logWarning(message, ...args);
  }
};
