import type * as en from '@/constants/locales/en/measurements';

export const measurements: typeof en.measurements = {
  recorded: '我的測量與紀錄',
  addMore: '新增更多',
  measuredOn: '測量日期',
  measuredOnDate: '{{date}}測量',
  recordedOn: '記錄日期',
  size: '尺寸',
  unit: '單位',
  inchHint: '也可以輸入分數，例如 32 1/2。',
  feetHint: '請輸入英吋，或英尺加英吋，例如 5\'7"。',
  howToMeasure: '怎麼量',
  whereToFind: '哪裡找得到',
  inchesTitle: '你是指英吋嗎？',
  inchesMessage: '以公分來看，這對成人來說非常小。請選擇要儲存哪一個。',
  measureAgain: '請重新測量',
  remeasureNotice: '距離上次測量已超過三個月，孩子長得很快喔。',
  stillTheSame: '今天量過了，沒有變',
  changeSince: '{{month}}至今 {{change}}',
  unchangedSince: '與{{month}}相同',
  showEarlier: '顯示更早的紀錄',
  remove: '移除',
  removeTitle: '要移除這個數值嗎？',
  removeMessage: '「{{name}}」和它的所有歷史紀錄都會刪除。',
  correctionNotice: '你正在更正{{date}}的紀錄。',
  deleteEntry: '刪除這筆紀錄',
  deleteEntryTitle: '要刪除這筆紀錄嗎？',
  deleteEntryMessage: '將刪除{{date}}的「{{name}}」，其他日期的紀錄會保留。',
};

export const estimates: typeof en.estimates = {
  title: '估算參考',
  badge: '估算',
  markedSize: '≈ {{size}}（估算）',
  source_one: '依{{inputs}}估算。對照表：{{charts}}。',
  source_other: '依{{inputs}}估算。對照表：{{charts}}。',
  disclaimer: '各品牌略有差異，購買前請先試穿。',
  addInputs: '新增{{inputs}}，就能查看其他系統的尺寸。',
  noEstimate: '對照表中沒有這些數值的其他尺寸可供參考。',
  sizingGroupQuestion: '你平常買哪一類尺碼？',
  charts: {
    iso19407: 'ISO 19407',
    iso8653: 'ISO 8653',
    regionalRings: '珠寶業通用',
    en13402: 'EN 13402',
    jis: 'JIS',
    gbt1335: 'GB/T 1335',
    retailClothing: '一般成衣',
    jeans: '牛仔褲',
    childHeight: '兒童身高',
    bra: '下胸圍與罩杯',
  },
};

export const converter: typeof en.converter = {
  title: '尺寸換算',
  open: '換算',
  category: '要換算什麼？',
  labelSystem: '標籤上的尺碼系統',
  labelSize: '標籤上的尺寸',
  smaller: '小一號',
  larger: '大一號',
  results: '其他尺碼系統',
  thisLabel: '這個標籤',
  mySize: '我的尺寸',
  chooseGroup: '請選擇女款、男款或兒童，才能換算這個尺寸。',
  noChart: '沒有可用來換算的對照表，請試試其他尺碼類別。',
  unknownLabel: '對照表中沒有這個尺寸，範圍是 {{first}} 到 {{last}}。',
};

export const fullScreen: typeof en.fullScreen = {
  showNamed: '全螢幕顯示{{name}}',
};
