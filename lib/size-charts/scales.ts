import { normalizeChartLabel } from '@/lib/size-charts/labels';

/** Absorbs floating-point error at a boundary, such as that of a length typed in inches. */
const EPSILON_MM = 1e-6;

export type LengthRange = { minMm: number; maxMm: number };
export type NominalRow = { label: string; lengthMm: number };
export type RangeRow = LengthRange & { label: string };

/** size = (lengthMm - originMm) / mmPerSize + originSize, rounded to the nearest step. */
export type SizeFormula = {
  mmPerSize: number;
  originMm: number;
  originSize: number;
  step: number;
  minSize: number;
  maxSize: number;
};

/** Ascending sizes. Each covers the lengths above the previous size's maxMm, up to its own. */
export type Scale = LengthRange & { sizes: (NominalRow & { maxMm: number })[] };

/** A shared or overlapping bound belongs to the smaller size. */
export function createRangeScale(rows: RangeRow[]): Scale {
  return {
    minMm: Math.min(...rows.map((row) => row.minMm)),
    maxMm: Math.max(...rows.map((row) => row.maxMm)),
    sizes: rows.map(({ label, minMm, maxMm }) => ({
      label,
      lengthMm: (minMm + maxMm) / 2,
      maxMm: maxMm + EPSILON_MM,
    })),
  };
}

/** A tie goes to the larger size, and the scale extends half a step past each end row. */
export function createNearestScale(rows: NominalRow[]): Scale {
  const sizes = rows.map((row, index) => {
    const nextRow = rows[index + 1];
    const maxMm = nextRow ? (row.lengthMm + nextRow.lengthMm) / 2 - EPSILON_MM : Infinity;
    return { ...row, maxMm };
  });
  return {
    minMm: extendByHalfStep(rows.slice(0, 2)),
    maxMm: extendByHalfStep(rows.slice(-2).reverse()),
    sizes: sizes.filter((size, index) => size.label !== sizes[index + 1]?.label),
  };
}

function extendByHalfStep([endRow, adjacentRow]: NominalRow[]): number {
  if (!endRow || !adjacentRow) {
    throw new Error('createNearestScale requires at least two rows');
  }
  return endRow.lengthMm + (endRow.lengthMm - adjacentRow.lengthMm) / 2;
}

export function listFormulaRows(
  formula: SizeFormula,
  formatSize: (size: number) => string = String,
): NominalRow[] {
  const { mmPerSize, originMm, originSize, step, minSize, maxSize } = formula;
  const rowCount = Math.round((maxSize - minSize) / step) + 1;
  return Array.from({ length: rowCount }, (_, index) => {
    const size = minSize + index * step;
    return { label: formatSize(size), lengthMm: (size - originSize) * mmPerSize + originMm };
  });
}

export function createFormulaScale(formula: SizeFormula): Scale {
  return createNearestScale(listFormulaRows(formula));
}

/** Nominal lengths are clamped too, so that an end size converts within the same chart. */
export function clampScale(scale: Scale, { minMm, maxMm }: LengthRange): Scale {
  const sizes = scale.sizes.map((size) => ({
    ...size,
    lengthMm: Math.min(Math.max(size.lengthMm, minMm), maxMm),
  }));
  return { minMm, maxMm, sizes };
}

export function listScaleLabels(scale: Scale): string[] {
  return scale.sizes.map((size) => size.label);
}

export function isAboveScale(scale: Scale, lengthMm: number): boolean {
  return lengthMm > scale.maxMm + EPSILON_MM;
}

export function findScaleLabel(scale: Scale, lengthMm: number | undefined): string | null {
  if (lengthMm === undefined || lengthMm < scale.minMm - EPSILON_MM) return null;
  if (isAboveScale(scale, lengthMm)) return null;
  return scale.sizes.find((size) => lengthMm <= size.maxMm)?.label ?? null;
}

/** A child's marker (10C, 3–4Y) may be omitted where only one size has that number. */
export function findScaleLength(scale: Scale, normalizedLabel: string): number | null {
  const [size, ...otherSizes] = scale.sizes.filter(({ label }) => {
    const chartLabel = normalizeChartLabel(label);
    return [chartLabel, chartLabel.replace(/(\d)[CY]$/, '$1')].includes(normalizedLabel);
  });
  return size && otherSizes.length === 0 ? size.lengthMm : null;
}
