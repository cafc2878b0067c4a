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

const SIZE_LABEL_PATTERN = /^(\d\S*|X*[SML])$/i;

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
  advice: BrandAdvice,
  format: FormatContext,
): { answer: string; reason: string } {
  const { kind, size, latestRecord } = advice;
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
  const answer = isSizeOnRecordScale(advice) ? formatBrandSize({ ...latestRecord, size }, t) : size;
  return { answer, reason };
}

/** False for a note such as "half a size up" or "UK 6", and when there is no size. */
export function isSizeOnRecordScale({ kind, size }: BrandAdvice): boolean {
  return kind === 'sameSize' || (size !== null && SIZE_LABEL_PATTERN.test(size));
}
