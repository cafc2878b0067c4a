export const timeline = {
  filter: 'Filter the timeline',
  filters: {
    all: 'All',
    styling: 'Styling',
    bought: 'Bought',
    measured: 'Measured',
    documents: 'Documents',
  },
  comingUp: 'Coming up',
  increase: '{{change}} more',
  decrease: '{{change}} less',
  noChange: 'No change',
  previousSize: 'Was {{size}}',
  rightPower: 'R {{power}}',
  leftPower: 'L {{power}}',
  valueCount_one: '{{count}} value',
  valueCount_other: '{{count}} values',
  add: {
    title: 'Add a record',
    kinds: {
      brandRecord: { label: 'Brand record', caption: 'A size you bought, and how it fitted' },
      styleRecord: { label: 'Styling record', caption: 'Hair, nails, lashes or an outfit' },
      measurement: { label: 'Measurement', caption: 'A length, a size or a prescription' },
      document: { label: 'Document', caption: 'When a passport or card expires' },
      preference: { label: 'Preference', caption: 'Allergies, likes and gift ideas' },
      detail: { label: 'Detail', caption: 'Name, birthday, contacts and more' },
    },
    questions: {
      measurement: 'Which measurement?',
      preference: 'Which kind of preference?',
      detail: 'Which detail?',
    },
  },
  empty: {
    all: {
      title: 'Your story starts here',
      message: 'What you buy, measure and have styled appears here, month by month.',
      action: 'Add your first record',
    },
    styling: {
      title: 'No styling yet',
      message: 'Keep each haircut, colour or set of nails, and ask for the same again.',
      action: 'Add a styling record',
    },
    bought: {
      title: 'Nothing bought yet',
      message: 'Note how a brand fitted, and you’ll know which size to ask for next time.',
      action: 'Add a brand record',
    },
    measured: {
      title: 'Nothing measured yet',
      message: 'Each measurement appears here, with how much it changed since the last.',
      action: 'Add a measurement',
    },
    documents: {
      title: 'No documents yet',
      message: 'Add a passport or card, and it’s flagged here well before it expires.',
      action: 'Add a document',
    },
  },
};
