import type { TFunction } from 'i18next';

import { formatBrandSize } from '@/lib/format/sizes';
import { joinCaption } from '@/lib/format/text';
import type { BrandRecordFields } from '@/lib/schemas/brand-record';

/** One line for the clipboard and for screen readers. */
export function formatBrandRecord(record: BrandRecordFields, t: TFunction): string {
  const { brand, itemName, fit, cutTendency, suggestedNextSize } = record;
  return joinCaption([
    itemName === null ? brand : `${brand} ${itemName}`,
    formatBrandSize(record, t),
    t(`brands.fits.${fit}`),
    cutTendency && t(`brands.cuts.${cutTendency}`),
    suggestedNextSize && t('brands.nextTime', { size: suggestedNextSize }),
  ]);
}
