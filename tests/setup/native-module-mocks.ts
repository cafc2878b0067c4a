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
