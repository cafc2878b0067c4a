import type { TextProps } from 'react-native';

const INPUT_SELECTOR = 'input, textarea';
/** react-native-web gives each outermost Text a dir attribute. */
const TEXT_SELECTOR = `[dir='auto'], ${INPUT_SELECTOR}`;

/** The part of a React fiber that is read here. type is a string for a DOM element. */
type Fiber = { type: unknown; return: Fiber | null; memoizedProps: TextProps | null };

/** Scales each text under root by fontScale, within the limit that its props set on a phone. */
export function simulateFontScale(root: HTMLElement, fontScale: number): void {
  function scaleTexts(): void {
    for (const element of root.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      if (element.matches(INPUT_SELECTOR)) {
        // Zoom would also enlarge an input's padding and minimum height.
        element.style.fontSize ||= `calc(${getComputedStyle(element).fontSize} * ${scale})`;
      } else {
        element.style.zoom = String(scale);
      }
    }
  }

  new MutationObserver(scaleTexts).observe(root, { childList: true, subtree: true });
}

/** react-native-web drops both props before the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber = getFiber(element).return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

function getFiber(element: HTMLElement): Fiber {
  const fiber: unknown = Object.entries(element).find(([name]) =>
    name.startsWith('__reactFiber$'),
  )?.[1];
  if (!isFiber(fiber)) throw new Error(`<${element.localName}> has no __reactFiber$ property`);
  return fiber;
}

function isFiber(value: unknown): value is Fiber {
  return typeof value === 'object' && value !== null && 'memoizedProps' in value;
}
