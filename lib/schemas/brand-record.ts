import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SIZE_LENGTH } from '@/constants/limits';
import { CUT_TENDENCIES, FITS, ITEM_TYPES } from '@/constants/records';
import { SIZE_SYSTEMS, SIZING_GROUPS } from '@/constants/sizes';
import { parsePrice } from '@/lib/price';
import { reportViolation, withMessage } from '@/lib/schemas/issues';
import {
  calendarDateSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  photoNamesSchema,
  type StoredRecord,
} from '@/lib/schemas/primitives';
import { getItemSizeScale, getStoredSizingGroup } from '@/lib/size-scale';

const priceSchema = createOptionalTextSchema(MAX_SIZE_LENGTH).transform((text, context) =>
  text === null ? null : (parsePrice(text) ?? reportViolation(context, { key: 'invalidPrice' })),
);

const currencySchema = createOptionalTextSchema(MAX_SIZE_LENGTH)
  .transform((text) => text?.normalize('NFKC').toUpperCase() ?? null)
  .refine((code) => code === null || /^[A-Z]{3}$/.test(code), withMessage('invalidCurrency'));

export const brandRecordSchema = z
  .object({
    brand: createRequiredTextSchema(MAX_NAME_LENGTH),
    itemType: z.enum(ITEM_TYPES),
    size: createRequiredTextSchema(MAX_SIZE_LENGTH),
    fit: z.enum(FITS),
    itemName: createOptionalTextSchema(MAX_NAME_LENGTH),
    sizeSystem: createOptionalSchema(z.enum(SIZE_SYSTEMS)),
    sizingGroup: createOptionalSchema(z.enum(SIZING_GROUPS)),
    cutTendency: createOptionalSchema(z.enum(CUT_TENDENCIES)),
    suggestedNextSize: createOptionalTextSchema(MAX_SIZE_LENGTH),
    purchasedAt: createOptionalSchema(calendarDateSchema),
    price: priceSchema,
    currency: currencySchema,
    photoNames: photoNamesSchema,
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  })
  .transform((record, context) => {
    const scale = getItemSizeScale(record.itemType, record.sizeSystem);
    if (scale === 'byGroup' && record.sizingGroup === null) {
      return reportViolation(context, { key: 'sizingGroupRequired' }, ['sizingGroup']);
    }
    return {
      ...record,
      sizingGroup: getStoredSizingGroup(scale, record.sizingGroup),
      currency: record.price === null ? null : record.currency,
    };
  });

export type BrandRecordInput = z.input<typeof brandRecordSchema>;
export type BrandRecordFields = z.output<typeof brandRecordSchema>;
export type BrandRecord = BrandRecordFields &
  StoredRecord & {
    /** purchasedAt, or the day of creation when there is none. */
    recordDate: string;
  };
