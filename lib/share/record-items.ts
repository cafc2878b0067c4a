import { SATISFACTION_LEVELS } from '@/constants/records';
import { describeBrandAdvice, type BrandAdvice } from '@/lib/brand-advice';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { formatBrandSize } from '@/lib/format/sizes';
import { joinCaption } from '@/lib/format/text';
import { maskText } from '@/lib/masking';
import type { StyleRecord } from '@/lib/schemas/style-record';
import { chooseValueLayout, type ShareItem } from '@/lib/share/share-item';

export function createBrandItem(advice: BrandAdvice, format: FormatContext): ShareItem {
  const { t } = format;
  const { kind, latestRecord } = advice;
  const { id, brand, itemType } = latestRecord;
  return {
    id,
    label: t('share.items.brand', { brand, itemType: t(`common.recordTypes.${itemType}`) }),
    // "Try a size up" means nothing to a recipient who cannot see the record.
    text:
      kind === 'sizeUp' || kind === 'sizeDown'
        ? t(`share.items.${kind}`, { size: formatBrandSize(latestRecord, t) })
        : describeBrandAdvice(advice, format).answer,
    layout: { kind: 'brand' },
  };
}

export function listStyleItems(record: StyleRecord, format: FormatContext): ShareItem[] {
  const { t } = format;
  const { category, date, shop, stylist, colourCode, satisfaction, nextTimeChange, note } = record;
  const [photoName] = record.photoNames;
  const visit = joinCaption([t(`common.recordTypes.${category}`), formatDate(date, format)]);
  const rating =
    satisfaction &&
    t('share.items.satisfactionLevel', {
      level: satisfaction,
      maxLevel: SATISFACTION_LEVELS.length,
    });

  return [
    createParagraphItem('visit', t('share.items.visit'), visit),
    photoName ? createPhotoItem(photoName, format) : null,
    colourCode ? createTileItem('colourCode', t('styling.fields.colourCode'), colourCode) : null,
    rating ? createTileItem('satisfaction', t('share.items.satisfaction'), rating) : null,
    shop ? createParagraphItem('shop', t('styling.fields.shop'), shop) : null,
    nextTimeChange ? createNextTimeItem(nextTimeChange, format) : null,
    note ? { ...createParagraphItem('note', t('editor.note'), note), isOptional: true } : null,
    stylist ? createStylistItem(stylist, format) : null,
  ].filter((item) => item !== null);
}

function createParagraphItem(id: string, label: string, text: string): ShareItem {
  return { id, label, text, layout: { kind: 'paragraph' } };
}

function createTileItem(id: string, label: string, text: string): ShareItem {
  return { id, label, text, layout: chooseValueLayout(label, text) };
}

function createPhotoItem(photoName: string, { t }: FormatContext): ShareItem {
  return {
    id: 'photo',
    label: t('share.items.photo'),
    caption: t('share.items.photoCaption'),
    text: '',
    layout: { kind: 'photo', photoName },
  };
}

function createNextTimeItem(text: string, { t }: FormatContext): ShareItem {
  const label = t('styling.nextTime');
  return { id: 'nextTime', label, text, layout: { kind: 'paragraph', tone: 'amber' } };
}

function createStylistItem(name: string, { t }: FormatContext): ShareItem {
  const item = createParagraphItem('stylist', t('styling.fields.stylist'), name);
  return { ...item, maskedText: maskText(name) };
}
