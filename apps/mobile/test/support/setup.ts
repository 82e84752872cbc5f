import 'react-native-gesture-handler/jestSetup';
import '@/configure-arktype';

import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Metro bundles the library's source. In its CommonJS build, Babel misses some worklets.
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

const warnings: string[] = [];

function recordWarning(...args: unknown[]) {
  warnings.push(format(...args));
}

beforeEach(() => {
  // Responses from the real server arrive at any time, so updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
});

afterEach(() => {
  const message = warnings.splice(0).join('\n\n');
  if (message) throw new Error(`The test logged warnings:\n${message}`);
});
