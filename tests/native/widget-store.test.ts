import { widgetStore as androidStore } from '@/services/device/widget-store.android';
import { widgetStore as iosStore } from '@/services/device/widget-store.ios';

import { buildWidgetFixture, EMPTY_HINT } from './support/widget-fixtures';

const mockNativeWrite = jest.fn<undefined, [unknown]>();

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateSnapshot: (props: unknown) => mockNativeWrite(props) }),
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    writeContentAsync: (contentJson: string) => mockNativeWrite(JSON.parse(contentJson)),
  }),
}));

beforeEach(() => mockNativeWrite.mockClear());

describe.each([
  ['iOS', iosStore],
  ['Android', androidStore],
])('%s widget store', (_platform, store) => {
  test('writes the label and value of each row, and the hint', async () => {
    await store.writeContent(buildWidgetFixture(1));

    expect(mockNativeWrite).toHaveBeenCalledWith(
      expect.objectContaining({
        rows: [{ label: 'Shoes', value: 'EU 38.5' }],
        emptyHint: EMPTY_HINT,
      }),
    );
  });

  test.each([0, 4])('accepts %i rows', async (rowCount) => {
    await store.writeContent(buildWidgetFixture(rowCount));

    expect(mockNativeWrite).toHaveBeenCalledTimes(1);
  });

  test('rejects a fifth row without writing', async () => {
    await expect(store.writeContent(buildWidgetFixture(5))).rejects.toThrow('rowCount=5');

    expect(mockNativeWrite).not.toHaveBeenCalled();
  });

  test.each(['address', 'allergyPreference', 'constructor'])(
    'rejects the field %s without writing',
    async (fieldKey) => {
      const rows = [{ fieldKey, label: 'Label', value: 'Value' }];

      await expect(store.writeContent({ rows, emptyHint: '' })).rejects.toThrow('allow-list');

      expect(mockNativeWrite).not.toHaveBeenCalled();
    },
  );
});
