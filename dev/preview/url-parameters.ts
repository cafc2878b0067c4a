import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import type { BillingBehaviour } from '@/dev/billing.fake';

export type PreviewParameters = {
  /** A key of SAMPLE_DATA_SETS, or `empty`. Replaces the stored data. */
  data?: string;
  billing?: BillingBehaviour;
  premium?: '1';
  auth?: AuthenticationBehaviour;
  camera?: 'denied';
  database?: 'broken';
  fontScale?: string;
  /** Reads the stored database and keeps writes in memory. Storing one copies the whole file. */
  writes?: 'memory';
};

export function getUrlParameter(name: keyof PreviewParameters): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Updates the address without a reload. A null value removes the parameter. */
export function setUrlParameter(name: keyof PreviewParameters, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(history.state, '', url);
}

export function parseOption<Option extends string>(
  value: string,
  options: readonly Option[],
): Option {
  const option = options.find((candidate) => candidate === value);
  if (option === undefined) {
    throw new RangeError(`Unknown option: value=${value}, options=${options.join(', ')}`);
  }
  return option;
}
