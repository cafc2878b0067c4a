import { createWidget } from 'expo-widgets';

import { THEMES } from '@/constants/theme';

import { buildWidgetFixture, EMPTY_HINT } from './support/widget-fixtures';
import { buildWidgetRuntime, renderLayout, type WidgetNode } from './support/widget-runtime';

import '@/widgets/sizes-widget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const BUILD_TIMEOUT_MS = 240_000;
const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular'];
const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };
const BACKGROUND_COLORS = { light: THEMES.light.colors.hero, dark: THEMES.dark.colors.hero };

// Babel has replaced the layout function with its source text.
const [widgetName, layout] = jest.mocked(createWidget).mock.calls[0] ?? [];

let runtime: string;

function renderWidget(props: object, environment: object): WidgetNode[] {
  return renderLayout(runtime, String(layout), {
    props,
    environment: { colorScheme: 'light', widgetContentMargins: CONTENT_MARGINS, ...environment },
  });
}

function listContentTexts(nodes: WidgetNode[]): string[] {
  return nodes.flatMap((node) => node.props.text ?? []).filter((text) => text !== 'Fitfolio');
}

function findRootModifier(nodes: WidgetNode[], type: string): object | undefined {
  return nodes[0]?.props.modifiers?.find((modifier) => modifier.$type === type);
}

beforeAll(() => {
  runtime = buildWidgetRuntime();
}, BUILD_TIMEOUT_MS);

test('registers the layout under the name that the extension reads', () => {
  expect(widgetName).toBe('SizesWidget');
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  test.each([1, 2, 3, 4])('shows the label and value of %i rows in order', (rowCount) => {
    const content = buildWidgetFixture(rowCount);

    const nodes = renderWidget(content, { widgetFamily });

    expect(listContentTexts(nodes)).toEqual(content.rows.flatMap((row) => [row.label, row.value]));
  });

  test('shows a dash and the hint without rows', () => {
    const nodes = renderWidget(buildWidgetFixture(0), { widgetFamily });

    expect(listContentTexts(nodes)).toEqual(['—', EMPTY_HINT]);
  });

  test('renders the placeholder, which has no props', () => {
    expect(listContentTexts(renderWidget({}, { widgetFamily }))).toContain('—');
  });

  test('sets the container background that iOS 17 requires', () => {
    const nodes = renderWidget(buildWidgetFixture(4), { widgetFamily });

    expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ container: 'widget' });
  });

  test('uses only views that the extension can draw', () => {
    const nodes = renderWidget(buildWidgetFixture(4), { widgetFamily });

    for (const node of nodes) {
      expect(node.type).toMatch(/^(Text|HStack|VStack|Spacer|Capsule)View$/);
    }
  });
});

test.each(Object.entries(BACKGROUND_COLORS))('uses the %s background', (colorScheme, color) => {
  const nodes = renderWidget(
    { backgroundColors: BACKGROUND_COLORS },
    { widgetFamily: 'systemSmall', colorScheme },
  );

  expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ style: { color } });
});

test('draws its own margins and background on iOS 16', () => {
  const nodes = renderWidget({}, { widgetFamily: 'systemSmall', widgetContentMargins: undefined });

  expect(findRootModifier(nodes, 'padding')).toMatchObject({ all: 16 });
  expect(findRootModifier(nodes, 'background')).toBeDefined();
});
