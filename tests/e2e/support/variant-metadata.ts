import { test } from '@playwright/test';

/** The settings of a screenshot project that Playwright has no option for. */
export type VariantMetadata = {
  fontScale?: number;
  /** The language of the captures. Specs still find controls by their English labels. */
  captureLocale?: string;
};

export function getVariantMetadata(): VariantMetadata {
  return test.info().project.metadata;
}
