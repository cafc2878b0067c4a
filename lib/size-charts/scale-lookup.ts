import type { LengthKey } from '@/constants/fields';
import type { LengthsMm, SizeLookup, SizeMatch } from '@/lib/size-charts/chart-types';
import {
  findScaleLabel,
  findScaleLength,
  isAboveScale,
  listScaleLabels,
  type Scale,
} from '@/lib/size-charts/scales';

export type ScaleInput = { key: LengthKey; scale: Scale };

export function createScaleLookup(key: LengthKey, scale: Scale): SizeLookup {
  return createLargestSizeLookup([{ key, scale }]);
}

/** The first input's scale must contain every label that the other scales have. */
export function createLargestSizeLookup(inputs: [ScaleInput, ...ScaleInput[]]): SizeLookup {
  const labels = listScaleLabels(inputs[0].scale);
  return {
    inputKeys: inputs.map((input) => input.key),
    labels,
    findSize: (lengthsMm) => findLargestSize(inputs, labels, lengthsMm),
    findLengths: (normalizedLabel) => findNominalLengths(inputs, normalizedLabel),
  };
}

/** Also reads the labels of other notations. Estimates stay in the notation of lookup. */
export function addNotations(lookup: SizeLookup, notations: SizeLookup[]): SizeLookup {
  return {
    ...lookup,
    findLengths: (normalizedLabel) =>
      [lookup, ...notations]
        .map((notation) => notation.findLengths(normalizedLabel))
        .find((lengthsMm) => lengthsMm !== null) ?? null,
  };
}

/** A length below its scale fits any size, whereas a length above its scale fits none. */
function findLargestSize(
  inputs: ScaleInput[],
  labels: string[],
  lengthsMm: LengthsMm,
): SizeMatch | null {
  if (inputs.some(({ key, scale }) => isAboveScale(scale, lengthsMm[key] ?? 0))) return null;
  const measuredInputs = inputs.filter(({ key }) => lengthsMm[key] !== undefined);
  const matchedLabels = measuredInputs.map(({ key, scale }) =>
    findScaleLabel(scale, lengthsMm[key]),
  );
  const sizeLabel = labels.findLast((label) => matchedLabels.includes(label));
  return sizeLabel ? { sizeLabel, inputKeys: measuredInputs.map((input) => input.key) } : null;
}

function findNominalLengths(inputs: ScaleInput[], normalizedLabel: string): LengthsMm | null {
  const lengthsMm: LengthsMm = {};
  for (const { key, scale } of inputs) {
    const lengthMm = findScaleLength(scale, normalizedLabel);
    if (lengthMm !== null) lengthsMm[key] = lengthMm;
  }
  return Object.keys(lengthsMm).length > 0 ? lengthsMm : null;
}
