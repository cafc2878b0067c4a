export type BillingFailure = 'network' | 'refused' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing call failed: failure=${failure}`);
    this.name = 'BillingError';
  }
}

export type PremiumFeature =
  | 'brandRecords'
  | 'styleRecords'
  | 'profiles'
  | 'customScenarios'
  | 'customTemplates'
  | 'imageCards'
  | 'dataExport';

export class PremiumRequiredError extends Error {
  constructor(readonly feature: PremiumFeature) {
    super(`An active entitlement is required: feature=${feature}`);
    this.name = 'PremiumRequiredError';
  }
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supportedVersion=${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export class DuplicateDateError extends Error {
  constructor(fieldKey: string, measuredAt: string) {
    super(`A measurement already exists: fieldKey=${fieldKey}, measuredAt=${measuredAt}`);
    this.name = 'DuplicateDateError';
  }
}
