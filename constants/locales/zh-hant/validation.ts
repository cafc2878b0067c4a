import type * as en from '@/constants/locales/en/validation';

export const validation: typeof en.validation = {
  required: '請填寫這個欄位。',
  choiceRequired: '請選擇一個選項。',
  invalid: 'Fitfolio 無法在這裡使用這個值。',
  textTooLong: '最多 {{max}} 個字。',
  tooManyItems: '最多只能有 {{max}} 項。',
  selectionRequired: '請至少選擇一個欄位。',
  sizingGroupRequired: '請選擇這個尺寸的尺碼類別。',
  invalidDate: '日期無效，請依 2027-01-31 的格式輸入。',
  // unit and suggestedUnit are codes such as 'cm'. $t() gives the labels of the unit switch.
  invalidLength: '請輸入一個介於 {{min}} 到 {{max}} $t(fields.units.{{unit}})的數字。',
  lengthInOtherUnit:
    '請輸入 {{min}} 到 {{max}} $t(fields.units.{{unit}})。你是指 {{value}} $t(fields.units.{{suggestedUnit}})嗎？請改選「$t(fields.units.{{suggestedUnit}})」。',
  invalidOpticalValue: '請輸入 {{min}} 到 {{max}}，以 {{step}} 為間隔。',
  powerInHundredths: '你是指 {{suggestion}} 嗎？請加上小數點。',
  unsignedPowerInHundredths:
    '你是指 {{negative}}（近視）還是 {{suggestion}}（遠視）？請加上小數點。',
  signRequired: '請依驗光單選擇 − 或 +。',
  prescriptionEmpty: '請至少輸入驗光單上的一個數值。',
  axisRequired: '有散光就需要填軸度，範圍是 0 到 180。',
  cylinderRequired: '有軸度就需要填散光度數。',
  invalidPrice: '請輸入 0 以上的價格，例如 19.90 或 1299，不要加千分位逗號。',
  invalidCurrency: '請輸入三個英文字母的代碼，例如 TWD。',
  invalidSatisfaction: '請選擇 1 到 5 顆星。',
  invalidPhotoName: '這不是 Fitfolio 的照片檔名，檔名不能包含資料夾。',
  invalidLast4: '請輸入四碼，或是留空。',
  documentNumberInLabel: '請不要填入證件號碼，這裡只會保留末四碼。',
};
