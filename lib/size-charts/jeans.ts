import jeans from '@/constants/size-charts/jeans.json';
import type { LengthsMm, SizeLookup, SizeMatch } from '@/lib/size-charts/chart-types';
import {
  createFormulaScale,
  findScaleLabel,
  findScaleLength,
  listScaleLabels,
} from '@/lib/size-charts/scales';

const WAIST_SCALE = createFormulaScale(jeans.waist);
const INSEAM_SCALE = createFormulaScale(jeans.inseam);

/** Matches 28, 28/30, 28X30, W28L30 and 28W30L, and captures the waist. */
const LABEL_PATTERN = /^W?(\d{2})W?(?:[-/X×*]?L?\d{2}L?)?$/;

function findSize({ waist, inseam }: LengthsMm): SizeMatch | null {
  const waistLabel = findScaleLabel(WAIST_SCALE, waist);
  const inseamLabel = findScaleLabel(INSEAM_SCALE, inseam);
  if (waistLabel === null) return null;
  if (inseamLabel === null) return { sizeLabel: waistLabel, inputKeys: ['waist'] };
  return { sizeLabel: `${waistLabel}/${inseamLabel}`, inputKeys: ['waist', 'inseam'] };
}

/** The inseam is ignored because no other system uses it. */
function findLengths(normalizedLabel: string): LengthsMm | null {
  const [, waistLabel = ''] = LABEL_PATTERN.exec(normalizedLabel) ?? [];
  const waist = findScaleLength(WAIST_SCALE, waistLabel);
  return waist === null ? null : { waist };
}

export const JEANS_LOOKUP: SizeLookup = {
  inputKeys: ['waist', 'inseam'],
  labels: listScaleLabels(WAIST_SCALE),
  findSize,
  findLengths,
};
