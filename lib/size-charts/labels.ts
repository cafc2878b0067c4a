import aliases from '@/constants/size-charts/label-aliases.json';
import type { SizeSystem } from '@/constants/sizes';
import { hasKey } from '@/lib/object-keys';

/** Returns the form in which typed labels and chart labels are compared: 'n 1/2' is 'N.5'. */
export function normalizeLabel(label: string): string {
  const normalizedLabel = label
    // NFKC alone would join the fraction to the whole number: '38½' becomes '381⁄2'.
    .replace(/[¼½¾]/, ' $&')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/⁄/g, '/')
    .replace(/[‐–—−~〜]/g, '-')
    .replace(/,/g, '.')
    .replace(/([A-Z\s])1\/4(?!\d)/, '$1.25')
    .replace(/([A-Z\s])1\/2(?!\d)/, '$1.5')
    .replace(/([A-Z\s])3\/4(?!\d)/, '$1.75')
    .replace(/[\s#]/g, '')
    .replace(/(\d)(?:CM|MM|号|號|码|碼)$/, '$1')
    .replace(/(\d)\.0+$/, '$1');
  return hasKey(aliases.labels, normalizedLabel)
    ? aliases.labels[normalizedLabel]
    : normalizedLabel;
}

/** Equals normalizeLabel for a chart's own labels, without a Unicode normalisation per row. */
export function normalizeChartLabel(label: string): string {
  return label.replace('½', '.5').replace('–', '-');
}

/** normalizeLabel, after removing a leading name of system. Another system's name is kept. */
export function normalizeTypedLabel(label: string, system: SizeSystem): string {
  const normalizedLabel = normalizeLabel(label);
  const systemName = aliases.systemNames[system].find((name) => normalizedLabel.startsWith(name));
  return systemName ? normalizeLabel(normalizedLabel.slice(systemName.length)) : normalizedLabel;
}
