export const search = {
  placeholder: 'Search sizes, brands, notes',
  clear: 'Clear search',
  showMore: 'Show more',
  showMoreNamed: 'Show more: {{name}}',
  brandCaption: 'My size in this brand',
  groups: {
    measurements: 'Sizes and measurements',
    brands: 'Brands',
    brandRecords: 'Brand records',
    styleRecords: 'Styling records',
    preferences: 'Preferences',
    details: 'Details',
    documents: 'Documents',
    emptyFields: 'Not added yet',
  },
  firstUse: {
    title: 'Find anything you’ve kept',
    message: 'Type a brand, a size, a shop or a word from one of your notes.',
    suggestions: 'Try searching for',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Nothing matches “{{query}}”. Check the spelling, or try fewer words.',
  },
  /** Never displayed: other words, besides its label, that find a kind of entry. */
  keywords: {
    tops: 'tops, top size',
    bottoms: 'bottoms, bottom size',
    dresses: 'dresses, dress size',
    bra: 'bras, bra size',
    shoes: 'shoes, shoe size',
    ring: 'rings, ring size',
    glasses: 'glasses size',
    other: 'size',
    allergy: 'allergy, allergic',
  },
};
