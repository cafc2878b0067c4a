import type { TextField } from './field-types';

/** Sizes that makers print freely, so no chart or range applies. */
export const textFields = {
  frameSize: { valueType: 'text', category: 'eyes', isWidgetAllowed: true },
  harnessSize: { valueType: 'text', category: 'body', appliesTo: 'pets' },
} satisfies Record<string, TextField>;
