import type * as en from '@/constants/locales/en/search';

export const search: typeof en.search = {
  placeholder: '搜尋尺寸、品牌、備註',
  clear: '清除搜尋',
  showMore: '顯示更多',
  showMoreNamed: '顯示更多：{{name}}',
  brandCaption: '我在這個品牌的尺寸',
  groups: {
    measurements: '尺寸與測量',
    brands: '品牌',
    brandRecords: '品牌紀錄',
    styleRecords: '造型紀錄',
    preferences: '喜好',
    details: '個人資料',
    documents: '證件',
    emptyFields: '尚未新增',
  },
  firstUse: {
    title: '所有紀錄都找得到',
    message: '輸入品牌、尺寸、店家或備註裡的字詞。',
    suggestions: '試著搜尋',
  },
  noResults: {
    title: '找不到結果',
    message: '沒有符合「{{query}}」的內容。請檢查有沒有錯字，或減少關鍵字。',
  },
  /** Never displayed: other words, besides its label, that find a kind of entry. */
  keywords: {
    tops: '上衣尺寸, 上衣尺碼, 衣服',
    bottoms: '下身尺寸, 下身尺碼, 褲子, 裙子',
    dresses: '洋裝尺寸, 洋裝尺碼, 連身裙',
    bra: '內衣尺寸, 內衣尺碼, 胸罩, 罩杯',
    shoes: '鞋子尺寸, 鞋子尺碼, 鞋碼, 鞋號',
    ring: '戒指尺寸, 戒指尺碼, 戒圍',
    glasses: '眼鏡尺寸',
    other: '尺寸, 尺碼',
    allergy: '過敏, 過敏原',
  },
};
