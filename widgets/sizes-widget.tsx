import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

type Row = { label: string; value: string };

/** Every prop is optional, because WidgetKit renders its placeholder with `{}`. */
export type SizesWidgetProps = {
  rows?: Row[];
  emptyHint?: string;
  backgroundColors?: { light: string; dark: string };
};

// Babel turns this function into a string that the widget extension evaluates. It can use only
// its own declarations and the @expo/ui imports, so its helpers are nested.
function renderSizesWidget(props: SizesWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';

  const rows = props.rows ?? [];
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  function renderLabel(text: string, size: number, lineCount: number): ReactElement {
    const textFont = font({ size, weight: 'medium' });
    return (
      <Text modifiers={[textFont, lineLimit(lineCount), minimumScaleFactor(0.75)]}>{text}</Text>
    );
  }

  function renderValue(text: string, size: number): ReactElement {
    const textFont = font({ size, weight: 'heavy', design: 'rounded' });
    return (
      <Text modifiers={[textFont, lineLimit(1), minimumScaleFactor(0.5), layoutPriority(1)]}>
        {text}
      </Text>
    );
  }

  function renderCell(row: Row, labelSize: number, valueSize: number): ReactElement {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillFrame]}>
        {renderLabel(row.label, labelSize, 1)}
        {renderValue(row.value, valueSize)}
      </VStack>
    );
  }

  function renderGrid(columnCount: number, labelSize: number, valueSize: number): ReactElement[] {
    const gridRows = [rows.slice(0, columnCount), rows.slice(columnCount)];
    return gridRows
      .filter((cells) => cells.length > 0)
      .map((cells, index) => (
        <HStack key={index} spacing={8}>
          {cells.map((row) => renderCell(row, labelSize, valueSize))}
        </HStack>
      ));
  }

  function renderList(): ReactElement[] {
    return rows.map((row, index) => (
      <HStack key={index} alignment="firstTextBaseline" spacing={0} modifiers={[fillFrame]}>
        {renderLabel(row.label, 12, 1)}
        <Spacer minLength={6} />
        {renderValue(row.value, 15)}
      </HStack>
    ));
  }

  function renderEmptyState(dashSize: number): ReactElement {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillFrame]}>
        {renderValue('—', dashSize)}
        {renderLabel(props.emptyHint ?? '', 13, 3)}
      </VStack>
    );
  }

  function renderHeader(tickCount: number): ReactElement {
    const ticks = Array.from({ length: tickCount }, (_, index) => (
      <Capsule key={index} modifiers={[frame({ width: 1.5, height: index % 5 === 0 ? 10 : 5 })]} />
    ));
    return (
      <HStack>
        {renderValue('Fitfolio', 13)}
        <Spacer minLength={0} />
        <HStack alignment="bottom" spacing={4} modifiers={[opacity(0.55)]}>
          {ticks}
        </HStack>
      </HStack>
    );
  }

  function renderHomeScreenBody(isMedium: boolean): ReactElement | ReactElement[] {
    if (rows.length === 0) {
      return renderEmptyState(32);
    }
    if (isMedium) {
      return renderGrid(2, 12, rows.length > 2 ? 22 : 34);
    }
    return rows.length > 2 ? renderList() : renderGrid(1, 12, rows.length > 1 ? 22 : 34);
  }

  function renderHomeScreenWidget(isMedium: boolean): ReactElement {
    const color = props.backgroundColors?.[environment.colorScheme ?? 'light'] ?? 'gray';
    // iOS 16 has no content margins and ignores containerBackground.
    const backgroundModifiers = environment.widgetContentMargins
      ? [containerBackground(color, 'widget')]
      : [padding({ all: 16 }), background(color)];
    const modifiers = [foregroundStyle('white'), fillFrame].concat(backgroundModifiers);
    return (
      <VStack alignment="leading" spacing={4} modifiers={modifiers}>
        {renderHeader(isMedium ? 41 : 11)}
        {renderHomeScreenBody(isMedium)}
      </VStack>
    );
  }

  function renderLockScreenWidget(): ReactElement {
    const columnCount = rows.length > 2 ? 2 : 1;
    const valueSize = rows.length > 1 ? 14 : 24;
    return (
      <VStack alignment="leading" spacing={0} modifiers={[containerBackground('clear', 'widget')]}>
        {rows.length === 0 ? renderEmptyState(17) : renderGrid(columnCount, 11, valueSize)}
      </VStack>
    );
  }

  return environment.widgetFamily === 'accessoryRectangular'
    ? renderLockScreenWidget()
    : renderHomeScreenWidget(environment.widgetFamily === 'systemMedium');
}

// The name must equal the widget's name in app.config.ts.
export const sizesWidget = createWidget('SizesWidget', renderSizesWidget);
