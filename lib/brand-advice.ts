import type { CutTendency, Fit, ItemType } from '@/constants/records';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { formatBrandSize } from '@/lib/format/sizes';
import type { BrandRecord } from '@/lib/schemas/brand-record';

type AdviceKind = 'noted' | 'sameSize' | 'sizeUp' | 'sizeDown';

export type BrandAdvice = {
  kind: AdviceKind;
  /** Null for sizeUp and sizeDown: brands step differently, so no number is invented. */
  size: string | null;
  latestRecord: BrandRecord;
  cutTendency: CutTendency | null;
};

const KINDS_BY_FIT: Record<Fit, AdviceKind> = {
  tooTight: 'sizeUp',
  slightlyTight: 'sizeUp',
  justRight: 'sameSize',
  slightlyLoose: 'sizeDown',
  tooLoose: 'sizeDown',
};

export function getBrandAdvice(
  latestRecord: BrandRecord,
  cutTendency: CutTendency | null,
): BrandAdvice {
  const { suggestedNextSize, fit, size } = latestRecord;
  const kind = suggestedNextSize === null ? KINDS_BY_FIT[fit] : 'noted';
  return { kind, size: kind === 'sameSize' ? size : suggestedNextSize, latestRecord, cutTendency };
}

export function sortBrandAdvice(
  adviceList: BrandAdvice[],
  firstItemType?: ItemType,
): BrandAdvice[] {
  const isFirst = ({ latestRecord }: BrandAdvice): boolean =>
    latestRecord.itemType === firstItemType;
  return [...adviceList.filter(isFirst), ...adviceList.filter((advice) => !isFirst(advice))];
}

export function describeBrandAdvice(
  { kind, size, latestRecord }: BrandAdvice,
  format: FormatContext,
): { answer: string; reason: string } {
  const { t } = format;
  const reason =
    kind === 'noted'
      ? t('brands.advice.notedReason', { size })
      : t(`brands.advice.fitReasons.${latestRecord.fit}`, {
          size: formatBrandSize(latestRecord, t),
          month: formatDate(latestRecord.recordDate, format, 'longMonth'),
        });

  if (size === null)
    return {
      answer: t(kind === 'sizeUp' ? 'brands.advice.sizeUp' : 'brands.advice.sizeDown'),
      reason,
    };
  // A note such as "half a size up" or "UK 6" is not a label on the record's own scale.
  const isOnRecordScale = kind === 'sameSize' || /^\d\S*$/.test(size);
  return { answer: isOnRecordScale ? formatBrandSize({ ...latestRecord, size }, t) : size, reason };
}
