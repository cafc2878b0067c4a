// Must precede the import of Testing Library.
import '@/tests/setup/unmount-app';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native's Jest default is a 750-point window with text at 200%.
const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });

// The first render in a test file loads React Native's modules, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 10_000 });
