import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own afterEach yields to the event loop before it unmounts, where the timer of
// a VirtualizedList can set state outside act. This hook runs first, and does not yield.
afterEach(cleanupAsync);
