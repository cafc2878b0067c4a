import type { ItemType } from '@/constants/records';
import type { SizingGroup } from '@/constants/sizes';
import { getBrandAdvice, isSizeOnRecordScale } from '@/lib/brand-advice';
import type { FormatContext } from '@/lib/format/format-context';
import { localizeDecimal } from '@/lib/format/text';
import {
  brandRecordSchema,
  type BrandRecord,
  type BrandRecordInput,
} from '@/lib/schemas/brand-record';

/** A form can start without the required choices. */
export type BrandFormValues = Partial<BrandRecordInput>;

export function getBlankBrandForm(
  itemType: ItemType | undefined,
  sizingGroup: SizingGroup | null,
  format: FormatContext,
): BrandFormValues {
  return {
    brand: '',
    itemType,
    size: '',
    fit: undefined,
    itemName: '',
    sizeSystem: null,
    sizingGroup,
    cutTendency: null,
    suggestedNextSize: '',
    purchasedAt: null,
    price: '',
    currency: format.currencyCode ?? '',
    photoNames: [],
    note: '',
  };
}

export function getStoredBrandForm(record: BrandRecord, format: FormatContext): BrandFormValues {
  const defaultCurrency = record.price === null ? format.currencyCode : null;
  return {
    ...brandRecordSchema.parse(record),
    itemName: record.itemName ?? '',
    suggestedNextSize: record.suggestedNextSize ?? '',
    price: localizeDecimal(record.price ?? '', format),
    currency: record.currency ?? defaultCurrency ?? '',
    note: record.note ?? '',
  };
}

/** "Bought again": the same brand and item in the advised size, with the fit still to be given. */
export function getRepeatBrandForm(source: BrandRecord, format: FormatContext): BrandFormValues {
  const advice = getBrandAdvice(source, null);
  const advisedSize = isSizeOnRecordScale(advice) ? advice.size : null;
  return {
    ...getBlankBrandForm(source.itemType, source.sizingGroup, format),
    brand: source.brand,
    size: advisedSize ?? '',
    itemName: source.itemName ?? '',
    sizeSystem: source.sizeSystem,
    cutTendency: source.cutTendency,
    purchasedAt: format.today,
  };
}
