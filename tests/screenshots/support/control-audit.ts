import type { Page } from '@playwright/test';

import { SIZES } from '@/constants/theme';

/** Describes each rendered control that lacks a role or a label, or is under the target size. */
export function findControlViolations(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    // react-native-web gives every Pressable a tabindex.
    const controls = document.querySelectorAll<HTMLElement>(
      '#root :is([tabindex], button, a, input, textarea)',
    );

    return [...controls]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const label = control.ariaLabel ?? control.innerText.trim();
        const violations = [
          control.role === null && control.localName === 'div' && 'has no role',
          // An icon is a private-use character, which a screen reader cannot speak.
          !/[^\p{Co}\s]/u.test(label) && 'has no label',
          Math.round(Math.min(width, height)) < minSize && `is ${width} by ${height} points`,
        ];
        return violations
          .filter((violation) => violation !== false)
          .map((violation) => `<${control.localName}> "${label}" ${violation}`);
      });
  }, SIZES.touchTarget);
}
