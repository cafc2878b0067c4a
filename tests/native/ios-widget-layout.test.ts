import { createWidget } from 'expo-widgets';

import { THEMES } from '@/constants/theme';
import '@/widgets/sizes-widget';

import { buildWidgetContent, EMPTY_HINT } from './support/widget-fixtures';
import { buildWidgetRuntime, renderLayout, type WidgetNode } from './support/widget-runtime';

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

it('registers the layout under the name that the extension reads', () => {
  expect(widgetName).toBe('SizesWidget');
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  it.each([1, 2, 3, 4])('shows the label and value of %i rows in order', (rowCount) => {
    const content = buildWidgetContent(rowCount);

    const nodes = renderWidget(content, { widgetFamily });

    expect(listContentTexts(nodes)).toEqual(content.rows.flatMap((row) => [row.label, row.value]));
  });

  it('shows a dash and the hint without rows', () => {
    const nodes = renderWidget(buildWidgetContent(0), { widgetFamily });

    expect(listContentTexts(nodes)).toEqual(['—', EMPTY_HINT]);
  });

  it('renders the placeholder, which has no props', () => {
    expect(listContentTexts(renderWidget({}, { widgetFamily }))).toContain('—');
  });

  it('sets the container background that iOS 17 requires', () => {
    const nodes = renderWidget(buildWidgetContent(4), { widgetFamily });

    expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ container: 'widget' });
  });

  it('uses only views that the extension can draw', () => {
    const nodes = renderWidget(buildWidgetContent(4), { widgetFamily });

    for (const node of nodes) {
      expect(node.type).toMatch(/^(Text|HStack|VStack|Spacer|Capsule)View$/);
    }
  });
});

it.each(Object.entries(BACKGROUND_COLORS))('uses the %s background', (colorScheme, color) => {
  const nodes = renderWidget(
    { backgroundColors: BACKGROUND_COLORS },
    { widgetFamily: 'systemSmall', colorScheme },
  );

  expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ style: { color } });
});

it('draws its own margins and background on iOS 16', () => {
  const nodes = renderWidget({}, { widgetFamily: 'systemSmall', widgetContentMargins: undefined });

  expect(findRootModifier(nodes, 'padding')).toMatchObject({ all: 16 });
  expect(findRootModifier(nodes, 'background')).toBeDefined();
});
