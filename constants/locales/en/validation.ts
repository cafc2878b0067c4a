export const validation = {
  required: 'This is needed.',
  invalid: 'This isn’t a value that Fitfolio can use here.',
  textTooLong: 'Keep this to {{max}} characters or fewer.',
  tooManyItems: 'There can be at most {{max}} of these.',
  selectionRequired: 'Choose at least one.',
  sizingGroupRequired: 'Choose which scale this size is on.',
  invalidDate: 'This isn’t a real date. Write it like 2027-01-31.',
  invalidLength: 'Enter one number from {{min}} to {{max}} {{unit}}.',
  lengthInOtherUnit:
    'Enter {{min}} to {{max}} {{unit}}. Did you mean {{value}} {{suggestedUnit}}? Choose {{suggestedUnit}} to use it.',
  invalidOpticalValue: 'Enter {{min}} to {{max}}, in steps of {{step}}.',
  powerInHundredths: 'Did you mean {{suggestion}}? Enter it with the decimal point.',
  unsignedPowerInHundredths:
    'Did you mean {{negative}} (short-sighted) or {{suggestion}} (long-sighted)? Enter it with the decimal point.',
  axisRequired: 'A cylinder needs its axis, from 0 to 180.',
  cylinderRequired: 'An axis needs its cylinder.',
  invalidPrice: 'Enter a price of 0 or more, such as 19.90 or 1299, without a thousands separator.',
  invalidCurrency: 'Enter a three-letter code, such as EUR.',
  invalidSatisfaction: 'Choose 1 to 5 stars.',
  invalidPhotoName: 'This isn’t the name of a Fitfolio photo. It can’t include a folder.',
  invalidLast4: 'Enter exactly four characters, or leave this empty.',
  documentNumberInLabel: 'Leave the document number out. Only its last four characters are kept.',
};
