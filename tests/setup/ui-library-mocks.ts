// Must precede the import of Testing Library.
import '@/tests/setup/unmount-app';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The first render in a test file loads React Native's modules, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 10_000 });
