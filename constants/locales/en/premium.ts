export const premium = {
  title: 'Fitfolio Premium',
  headings: {
    general: 'Room for everyone\nyou shop for',
    subscribed: 'You have Premium',
    brandRecords: 'You’ve used all {{limit}} free brand records',
    styleRecords: 'You’ve used all {{limit}} free styling records',
    profiles: 'Room for everyone\nyou shop for',
    customScenarios: 'Make scenarios\nof your own',
    customTemplates: 'Make share templates\nof your own',
    imageCards: 'Share your sizes\nas an image card',
    dataExport: 'Export your notebook\nas JSON or CSV',
  },
  benefits: {
    records: { title: 'Unlimited records', caption: 'Brands and styling, with photos' },
    profiles: { title: 'Family, friends and pets', caption: 'A notebook for each' },
    layouts: { title: 'Your own layouts', caption: 'Scenarios, templates, image cards' },
    exports: { title: 'JSON backup and CSV', caption: 'For spreadsheets and other tools' },
  },
  plans: 'Plans',
  planNames: { monthly: 'Monthly', yearly: 'Yearly' },
  afterTrial: 'After a free first month',
  billedMonthly: 'Billed each month',
  pricePerMonth: '{{price}} a month',
  terms: {
    monthly: '{{price}} a month, renewing until you cancel.',
    yearly: '{{price}} a year, renewing until you cancel.',
  },
  trialTerms: {
    monthly: 'Free for a month, then {{price}} a month until you cancel.',
    yearly: 'Free for a month, then {{price}} a year until you cancel.',
  },
  cancellation:
    'Cancel any time in your app store. If Premium ends, everything you saved stays yours to view and edit.',
  startTrial: 'Start free month',
  subscribe: 'Subscribe',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  loadingPlans: 'Loading plans…',
  waiting: 'Waiting for the store…',
  activated: 'Premium is on. Thank you!',
  planErrors: {
    network: {
      title: 'You seem to be offline',
      message: 'Connect to the internet to see the plans. Everything else works without it.',
    },
    unavailable: {
      title: 'The store isn’t available',
      message: 'Premium can’t be bought or restored here. Everything free works as usual.',
    },
    failed: {
      title: 'The plans couldn’t be loaded',
      message: 'The store didn’t send them. Please try again.',
    },
  },
  outcomes: {
    network: 'The store couldn’t be reached. Check your connection and try again.',
    refused: 'The store didn’t accept that, and nothing has changed. You can try again.',
    unavailable: 'The store isn’t available, so nothing has changed.',
    failed: 'That couldn’t be finished. If you were charged, tap Restore.',
    nothingToRestore: 'There is no subscription to restore on this store account.',
    awaitingApproval: 'The store hasn’t confirmed this yet. Premium starts as soon as it does.',
    cancelled: 'No longer waiting. If the store still confirms, Premium starts by itself.',
  },
  status: {
    free: 'Free plan',
    usage: '{{brandCount}} of {{limit}} brand · {{styleCount}} of {{limit}} styling records',
    active: 'Active',
    renews: 'Renews {{date}} unless cancelled',
    unconfirmed: 'Go online to confirm your Premium',
    unconfirmedNotice:
      'Your Premium hasn’t been confirmed for over seven days. Go online and tap Restore. Everything you saved is still here.',
  },
};
