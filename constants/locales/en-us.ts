/** Overrides of the English text for the United States. */
export const enUs = {
  formats: { date: 'MMM d, yyyy', dayMonth: 'MMM d' },
};
