import type { FieldKey, LengthKey } from '@/constants/fields';
import type { SizeChartId } from '@/constants/size-charts';
import type { SizeCategory, SizeSystem, SizingGroup } from '@/constants/sizes';

export type LengthsMm = Partial<Record<FieldKey, number>>;

export type SizeMatch = { sizeLabel: string; inputKeys: LengthKey[] };

/** Maps body lengths to a label and back. Both directions return null outside the chart. */
export type SizeLookup = {
  /** Most useful first. */
  inputKeys: LengthKey[];
  /** Ascending. A two-part size lists only its common combinations. */
  labels: string[];
  findSize: (lengthsMm: LengthsMm) => SizeMatch | null;
  findLengths: (normalizedLabel: string) => LengthsMm | null;
};

export type SizeChart = {
  id: SizeChartId;
  category: SizeCategory;
  system: SizeSystem;
  /** The group whose scale the labels are on; null for a scale that all adults share. */
  sizingGroup: SizingGroup | null;
  lookup: SizeLookup;
};
