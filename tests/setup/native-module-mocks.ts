// jest-expo's generated native mocks return undefined, which is not a usable id.
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomUUID,
}));

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: jest.fn(() => Promise.resolve(clipboardText)),
    setStringAsync: jest.fn((text: string) => {
      clipboardText = text;
      return Promise.resolve(true);
    }),
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));
