import rings from '@/constants/size-charts/rings.json';
import type { SizeSystem } from '@/constants/sizes';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { createScaleLookup } from '@/lib/size-charts/scale-lookup';
import {
  createNearestScale,
  listFormulaRows,
  type NominalRow,
  type SizeFormula,
} from '@/lib/size-charts/scales';

const { byCircumference, byDiameter, lettersUK } = rings;

function createChart(system: SizeSystem, rows: NominalRow[]): SizeChart {
  return {
    id: system === 'EU' ? 'iso8653' : 'regionalRings',
    category: 'ring',
    system,
    sizingGroup: null,
    lookup: createScaleLookup('ringCircumference', createNearestScale(rows)),
  };
}

function listCircumferenceRows(diameterFormula: SizeFormula): NominalRow[] {
  return listFormulaRows(diameterFormula).map(({ label, lengthMm }) => ({
    label,
    lengthMm: lengthMm * Math.PI,
  }));
}

function formatUkSize(letterIndex: number): string {
  const letter = lettersUK[Math.floor(letterIndex)] ?? '';
  return Number.isInteger(letterIndex) ? letter : `${letter}½`;
}

export const RING_CHARTS = [
  createChart('EU', listFormulaRows(byCircumference.EU)),
  createChart('US', listCircumferenceRows(byDiameter.US)),
  createChart('UK', listFormulaRows(byCircumference.UK, formatUkSize)),
  createChart('JP', listCircumferenceRows(byDiameter.JP)),
  createChart('CN', listFormulaRows(byCircumference.CN)),
  createChart('TW', listCircumferenceRows(byDiameter.TW)),
];
