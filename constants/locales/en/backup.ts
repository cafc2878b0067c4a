export const backup = {
  counts: {
    profiles: 'Profiles',
    measurements: 'Measurements',
    preferences: 'Preferences',
    details: 'Personal details',
    documents: 'Documents',
    brandRecords: 'Brand records',
    styleRecords: 'Styling records',
    photos: 'Photos',
    customScenarios: 'Your own scenarios',
    customTemplates: 'Your own templates',
  },
  progress: {
    preparing: 'Gathering your notebook…',
    writingPhotos: 'Adding photo {{position}} of {{total}}…',
    reading: 'Reading the file…',
    checkingPhotos: 'Checking photo {{position}} of {{total}}…',
    restoringPhotos: 'Restoring photo {{position}} of {{total}}…',
    restoringRecords: 'Restoring your records…',
  },
  export: {
    title: 'Export',
    format: 'Format',
    formats: {
      text: {
        title: 'Text',
        caption: 'Everything, easy to read. You can import it again.',
        start: 'Export as text',
      },
      json: {
        title: 'JSON backup',
        caption: 'Everything, for Fitfolio and other software.',
        start: 'Export as JSON',
      },
      csv: {
        title: 'CSV',
        caption: 'One table for a spreadsheet. It can’t be imported.',
        start: 'Export as CSV',
      },
    },
    includePhotos: 'Include photos',
    photosOn_one: '{{count}} photo, together in a ZIP file',
    photosOn_other: '{{count}} photos, together in a ZIP file',
    photosOff: 'A smaller file, but it can’t bring your photos back',
    table: 'Table',
    tableOption: '{{name}} ({{rowCount}})',
    contents: 'In this export',
    empty: 'Your notebook is still empty, so the file will hold only your settings.',
    warning:
      'The file shows your private details in full, and has no password. Keep it somewhere you trust.',
    ready: '{{fileName}} is ready. It’s only safe once you’ve saved it outside Fitfolio.',
    missingPhotos_one: '{{count}} photo is no longer on this phone, so it isn’t in the file.',
    missingPhotos_other:
      '{{count}} photos are no longer on this phone, so they aren’t in the file.',
    overLimit:
      'This is more than one backup can hold. Try again without photos, or delete some old records.',
    failed: 'The file couldn’t be made. Check that your phone has free storage, then try again.',
    shareFailed: 'The share sheet couldn’t be opened. Please try again.',
  },
  import: {
    title: 'Import a backup',
    introTitle: 'Bring your notebook back',
    intro: 'Choose a text, JSON or ZIP file that you exported from Fitfolio, on any phone.',
    steps: {
      preview: { title: 'See what’s in it first', caption: 'Nothing changes until you say so.' },
      replace: {
        title: 'It replaces this notebook',
        caption: 'Nothing is merged. You can export what’s here first.',
      },
      free: { title: 'Always free', caption: 'Every record and profile comes back, on any plan.' },
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    fileDate: 'Backup from {{date}}',
    fileChecked: 'Checked and ready to import',
    inFile: 'File',
    onPhone: 'Phone',
    comparison: '{{name}}: {{fileCount}} in the file, {{storedCount}} on this phone',
    replaces:
      'Everything on this phone will be replaced by this file, photos included. Your app lock and your plan stay as they are.',
    noRecords:
      'There are no records on this phone yet. Only your profile and settings are replaced.',
    missingPhotos_one:
      '{{count}} photo isn’t in this file, or is damaged. Its record comes back without it.',
    missingPhotos_other:
      '{{count}} photos aren’t in this file, or are damaged. Their records come back without them.',
    exportFirst: 'Export first',
    start: 'Import',
    confirmTitle: 'Replace your notebook?',
    confirmMessage:
      'What’s on this phone will be deleted, and the backup from {{date}} will take its place. This can’t be undone.',
    confirmMessageWithPhotos_one:
      'What’s on this phone, including {{count}} photo, will be deleted, and the backup from {{date}} will take its place. This can’t be undone.',
    confirmMessageWithPhotos_other:
      'What’s on this phone, including {{count}} photos, will be deleted, and the backup from {{date}} will take its place. This can’t be undone.',
    confirm: 'Replace',
    cancelled: 'Import cancelled. Nothing was changed.',
    openFailed: 'That file couldn’t be opened. Save it to this phone, then try again.',
    failed:
      'The import didn’t finish, and nothing was changed. Check that your phone has free storage, then try again.',
    restoredTitle: 'Your notebook is back',
    restored: 'Restored from the backup of {{date}}.',
    restoredWithoutPhotos_one: '{{count}} photo couldn’t be restored. Its record is here.',
    restoredWithoutPhotos_other: '{{count}} photos couldn’t be restored. Their records are here.',
    unchanged: 'Nothing on this phone was changed.',
    item: '{{name}} {{position}}',
    titledItem: '{{name}} {{position}} ({{title}})',
    options: 'Use one of these: {{values}}.',
    moreIssues_one: 'And {{count}} more problem.',
    moreIssues_other: 'And {{count}} more problems.',
  },
  failures: {
    empty: {
      title: 'This file is empty',
      message: 'It may not have finished downloading. Save it to this phone, then try again.',
    },
    foreign: {
      title: 'This isn’t a Fitfolio backup',
      message: 'Choose a text, JSON or ZIP file from Fitfolio’s Export. A CSV can’t be imported.',
    },
    encoding: {
      title: 'This file isn’t readable text',
      message:
        'It may not be a Fitfolio backup, or it may be damaged. If you edited it, save it again as plain text in UTF-8.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'The end of the file is missing. Download or copy it again, then try once more.',
    },
    newerVersion: {
      title: 'This backup is from a newer Fitfolio',
      message: 'Update the app, then import it again.',
    },
    unknownVersion: {
      title: 'This backup has no valid version',
      message: 'Its “version” line was changed or removed. Put it back, or use the original file.',
    },
    damagedArchive: {
      title: 'This ZIP file is damaged',
      message: 'Download or copy it again, then try once more.',
    },
    unsupportedArchive: {
      title: 'This kind of ZIP file can’t be opened',
      message:
        'It has a password or an unusual format. Unpack it, then zip it again without a password.',
    },
    severalDocuments: {
      title: 'This ZIP file holds several backups',
      message: 'Unpack it, then zip just one backup together with its photos folder.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'A backup can hold {{documentMegabytes}} MB of text, {{photoMegabytes}} MB for each photo, and {{archiveGigabytes}} GB in all.',
    },
    tooManyRecords: {
      title: 'This backup holds too much',
      message: 'A backup can hold {{maxRecords, number}} records and {{maxPhotos, number}} photos.',
    },
    syntax: {
      title: 'Line {{line}} can’t be read',
      message:
        'Check the spaces, quotes and colons on that line and the one before it, or use the original file.',
    },
    alias: {
      title: 'Line {{line}} can’t be read',
      message: 'A value that starts with * needs quotes around it. YAML aliases aren’t allowed.',
    },
    nesting: {
      title: 'Line {{line}} is nested too deeply',
      message: 'A backup has at most {{maxDepth}} levels. Use the original file.',
    },
    invalid: {
      title: 'This backup needs fixing',
      message: 'Correct what’s listed below in a text editor, or use the original file.',
    },
  },
  /** What one item of each list is called in the location of a problem. */
  items: {
    profiles: 'Profile',
    measurements: 'Measurement',
    preferences: 'Preference',
    details: 'Detail',
    documents: 'Document',
    brandRecords: 'Brand record',
    styleRecords: 'Styling record',
    scenarios: 'Scenario',
    templates: 'Template',
    photoNames: 'Photo',
    fieldKeys: 'Field',
    widgetFieldKeys: 'Field',
    recordTypes: 'Record type',
  },
  rules: {
    unknownKey: 'Fitfolio doesn’t know this field. Check its spelling, or remove it.',
    notRecord: 'This should be a set of fields, each written as “name: value”.',
    invalidTimestamp: 'Write the time like 2027-01-31T09:30:00Z.',
    oneSelfProfile: 'Exactly one profile must have the kind “self”.',
    duplicateDay: 'This measurement already has an entry for that day.',
    cylinderWithoutAxis: 'A cylinder needs an axis for the same eye and day.',
    axisWithoutCylinder: 'An axis needs a cylinder for the same eye and day.',
    duplicateDetail: 'A profile can have only one of these.',
    peopleOnly: 'A pet’s profile doesn’t have this field.',
    petsOnly: 'Only a pet’s profile has this field.',
    scenarioKind: 'A scenario needs either “builtIn” or “custom”, and not both.',
    duplicateScenario: 'This scenario is listed twice.',
  },
  columns: {
    profile: 'Profile',
    date: 'Date',
    field: 'Field',
    value: 'Value',
    unit: 'Unit',
    sizingGroup: 'Scale',
    category: 'Category',
    text: 'Text',
    document: 'Document',
    last4: 'Last four',
    expiresAt: 'Expires on',
    brand: 'Brand',
    itemName: 'Item name',
    itemType: 'Type',
    size: 'Size',
    sizeSystem: 'Size system',
    fit: 'Fit',
    cut: 'Cut',
    nextSize: 'Size for next time',
    purchasedAt: 'Bought on',
    price: 'Price',
    currency: 'Currency',
    note: 'Note',
    shop: 'Shop',
    stylist: 'Stylist',
    colourCode: 'Colour code',
    satisfaction: 'Stars',
    nextTimeChange: 'Change next time',
  },
};
