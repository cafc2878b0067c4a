import { THEMES, TONES, type Theme } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color: string) {
  return [1, 3, 5, 7].map((index) => parseInt(color.slice(index, index + 2) || 'ff', 16) / 255) as [
    number,
    number,
    number,
    number,
  ];
}

/** The opaque colour of a translucent layer over a background. */
function blendColors(layer: string, background: string) {
  const layerChannels = parseChannels(layer);
  const alpha = layerChannels[3];
  const channels = parseChannels(background)
    .slice(0, 3)
    .map((channel, index) => layerChannels[index]! * alpha + channel * (1 - alpha));
  return `#${channels
    .map((channel) =>
      Math.round(channel * 255)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = parseChannels(color).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }: Theme): [string, string, string][] {
  const neutralPairs = (['background', 'surface', 'mutedSurface'] as const).flatMap(
    (background) => [
      ...(['text', 'secondaryText', 'accent'] as const).map((text): [string, string, string] => [
        `${text} on ${background}`,
        colors[text],
        colors[background],
      ]),
      ...TONES.map((tone): [string, string, string] => [
        `${tone} on ${background}`,
        tones[tone].foreground,
        colors[background],
      ]),
    ],
  );
  const tonePairs = TONES.flatMap((tone): [string, string, string][] => [
    [`${tone} on its background`, tones[tone].foreground, tones[tone].background],
    [`text on ${tone}`, colors.text, tones[tone].background],
    [`secondaryText on ${tone}`, colors.secondaryText, tones[tone].background],
  ]);
  const highlight = blendColors(colors.heroHighlight, colors.hero);

  return [
    ...neutralPairs,
    ...tonePairs,
    ['onAccent on accent', colors.onAccent, colors.accent],
    ['onHero on hero', colors.onHero, colors.hero],
    ['onHero on heroHighlight', colors.onHero, highlight],
    ['onHero on heroControl', colors.onHero, blendColors(colors.heroControl, highlight)],
    ['onPhoto on photoBackground', colors.onPhoto, colors.photoBackground],
    ['onPhoto on a scrim over a white photo', colors.onPhoto, blendColors(colors.scrim, '#FFFFFF')],
  ];
}

describe.each(Object.entries(THEMES))('the %s theme', (_name, theme) => {
  test.each(listColorPairs(theme))('%s meets WCAG AA', (_pair, foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
