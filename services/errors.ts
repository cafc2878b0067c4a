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
