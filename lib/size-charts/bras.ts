import bras from '@/constants/size-charts/bras.json';
import type { SizeSystem } from '@/constants/sizes';
import type { LengthsMm, SizeChart, SizeMatch } from '@/lib/size-charts/chart-types';
import {
  createFormulaScale,
  createNearestScale,
  createRangeScale,
  findScaleLabel,
  findScaleLength,
  listScaleLabels,
  type Scale,
} from '@/lib/size-charts/scales';

/** The cup scale measures chest minus underbust. */
type BraScales = { band: Scale; cup: Scale; isCupFirst?: boolean };

const BAND_CM_SCALE = createFormulaScale(bras.bandCm);
const BAND_INCHES_SCALE = createFormulaScale(bras.bandInches);
const JP_CUP_SCALE = createNearestScale(bras.cupsJP);

function createCupScale(system: 'EU' | 'US' | 'UK'): Scale {
  return createRangeScale(bras.cups.map((cup) => ({ ...cup, label: cup[system] })));
}

function formatLabel(scales: BraScales, bandLabel: string, cupLabel: string): string {
  return scales.isCupFirst ? `${cupLabel}${bandLabel}` : `${bandLabel}${cupLabel}`;
}

function findSize(scales: BraScales, { chest, underbust }: LengthsMm): SizeMatch | null {
  if (chest === undefined || underbust === undefined) return null;
  const bandLabel = findScaleLabel(scales.band, underbust);
  const cupLabel = findScaleLabel(scales.cup, chest - underbust);
  if (bandLabel === null || cupLabel === null) return null;
  return { sizeLabel: formatLabel(scales, bandLabel, cupLabel), inputKeys: ['underbust', 'chest'] };
}

function findLengths(scales: BraScales, normalizedLabel: string): LengthsMm | null {
  const bandFirstLabel = normalizedLabel.replace(/^([A-Z]+)(\d+)$/, '$2$1');
  const [, bandLabel = '', cupLabel = ''] = /^(\d+)([A-Z]+)$/.exec(bandFirstLabel) ?? [];
  const underbust = findScaleLength(scales.band, bandLabel);
  const differenceMm = findScaleLength(scales.cup, cupLabel);
  if (underbust === null || differenceMm === null) return null;
  return { underbust, chest: underbust + differenceMm };
}

function listCommonLabels(scales: BraScales): string[] {
  const { minUnderbustMm, maxUnderbustMm, firstCupIndex, lastCupIndex } = bras.commonSizes;
  const cupLabels = listScaleLabels(scales.cup).slice(firstCupIndex, lastCupIndex + 1);
  return scales.band.sizes
    .filter(({ lengthMm }) => lengthMm >= minUnderbustMm && lengthMm <= maxUnderbustMm)
    .flatMap((band) => cupLabels.map((cupLabel) => formatLabel(scales, band.label, cupLabel)));
}

function createChart(system: SizeSystem, scales: BraScales): SizeChart {
  return {
    id: 'bra',
    category: 'bra',
    system,
    sizingGroup: null,
    lookup: {
      inputKeys: ['underbust', 'chest'],
      labels: listCommonLabels(scales),
      findSize: (lengthsMm) => findSize(scales, lengthsMm),
      findLengths: (normalizedLabel) => findLengths(scales, normalizedLabel),
    },
  };
}

export const BRA_CHARTS = [
  createChart('EU', { band: BAND_CM_SCALE, cup: createCupScale('EU') }),
  createChart('US', { band: BAND_INCHES_SCALE, cup: createCupScale('US') }),
  createChart('UK', { band: BAND_INCHES_SCALE, cup: createCupScale('UK') }),
  createChart('JP', { band: BAND_CM_SCALE, cup: JP_CUP_SCALE, isCupFirst: true }),
  createChart('CN', { band: BAND_CM_SCALE, cup: JP_CUP_SCALE }),
];
