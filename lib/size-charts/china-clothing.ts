import china from '@/constants/size-charts/china-clothing.json';
import type { LengthsMm, SizeLookup, SizeMatch } from '@/lib/size-charts/chart-types';
import { createFormulaScale, findScaleLabel, findScaleLength } from '@/lib/size-charts/scales';

type GirthKey = 'chest' | 'waist';
type BodyType = { label: string; minDropCm: number; maxDropCm: number };

/** Matches 165/88A and 165/88, and captures the height and the girth. */
const LABEL_PATTERN = /^(\d{3})\/(\d{2,3})[YABC]?$/;

/** The drop is chest minus waist. */
function findBodyType(bodyTypes: BodyType[], { chest, waist }: LengthsMm): BodyType | undefined {
  if (chest === undefined || waist === undefined) return undefined;
  const dropCm = Math.round((chest - waist) / 10);
  return bodyTypes.find(({ minDropCm, maxDropCm }) => dropCm >= minDropCm && dropCm <= maxDropCm);
}

export function createChinaLookup(sizingGroup: 'women' | 'men', girthKey: GirthKey): SizeLookup {
  const table = china[sizingGroup];
  const heightScale = createFormulaScale(table.height);
  const girthScale = createFormulaScale(table[girthKey]);
  const otherGirthKey = girthKey === 'chest' ? 'waist' : 'chest';

  function findSize(lengthsMm: LengthsMm): SizeMatch | null {
    const heightLabel = findScaleLabel(heightScale, lengthsMm.height);
    const girthLabel = findScaleLabel(girthScale, lengthsMm[girthKey]);
    if (heightLabel === null || girthLabel === null) return null;
    const bodyType = findBodyType(table.bodyTypes, lengthsMm);
    return {
      sizeLabel: `${heightLabel}/${girthLabel}${bodyType?.label ?? ''}`,
      inputKeys: bodyType ? [girthKey, 'height', otherGirthKey] : [girthKey, 'height'],
    };
  }

  function findLengths(normalizedLabel: string): LengthsMm | null {
    const [, heightLabel = '', girthLabel = ''] = LABEL_PATTERN.exec(normalizedLabel) ?? [];
    const height = findScaleLength(heightScale, heightLabel);
    const girth = findScaleLength(girthScale, girthLabel);
    return height === null || girth === null ? null : { height, [girthKey]: girth };
  }

  return {
    inputKeys: [girthKey, 'height', otherGirthKey],
    labels: table.commonLabels[girthKey],
    findSize,
    findLengths,
  };
}
