import type * as en from '@/constants/locales/en/premium';

export const premium: typeof en.premium = {
  title: 'Fitfolio 進階版',
  headings: {
    general: '全家人的尺寸\n都記得下',
    subscribed: '你已升級進階版',
    brandRecords: '{{limit}} 筆免費品牌紀錄已用完',
    styleRecords: '{{limit}} 筆免費造型紀錄已用完',
    profiles: '全家人的尺寸\n都記得下',
    customScenarios: '打造你的\n專屬情境',
    customTemplates: '打造你的\n專屬分享範本',
    imageCards: '把尺寸做成\n圖卡分享',
    dataExport: '將筆記本匯出為\nJSON 或 CSV',
  },
  benefits: {
    records: { title: '紀錄不限筆數', caption: '品牌與造型，都能附照片' },
    profiles: { title: '家人、朋友和寵物', caption: '各有一本筆記本' },
    layouts: { title: '自訂你的版面', caption: '情境、範本、圖卡' },
    exports: { title: 'JSON 備份與 CSV', caption: '可用於試算表和其他工具' },
  },
  plans: '方案',
  planNames: { monthly: '月繳', yearly: '年繳' },
  afterTrial: '首月免費，之後收費',
  billedMonthly: '每月扣款',
  pricePerMonth: '每月 {{price}}',
  terms: {
    monthly: '每月 {{price}}，取消前會自動續訂。',
    yearly: '每年 {{price}}，取消前會自動續訂。',
  },
  trialTerms: {
    monthly: '首月免費，之後每月 {{price}}，取消前會自動續訂。',
    yearly: '首月免費，之後每年 {{price}}，取消前會自動續訂。',
  },
  cancellation: '隨時可以在 App 商店取消。進階版結束後，已儲存的內容仍可查看和編輯。',
  startTrial: '免費試用一個月',
  subscribe: '訂閱',
  restore: '恢復購買',
  restorePurchases: '恢復購買項目',
  loadingPlans: '正在載入方案…',
  waiting: '正在等待商店回應…',
  activated: '進階版已啟用，謝謝你！',
  planErrors: {
    network: {
      title: '目前似乎沒有網路',
      message: '連上網路即可查看方案，其他功能不需網路也能使用。',
    },
    unavailable: {
      title: '無法使用商店',
      message: '這裡無法購買或恢復進階版，免費功能都能照常使用。',
    },
    failed: {
      title: '無法載入方案',
      message: '商店沒有傳回方案，請再試一次。',
    },
  },
  outcomes: {
    network: '無法連上商店，請檢查網路後再試一次。',
    refused: '商店未接受，沒有任何變動，請再試一次。',
    unavailable: '目前無法使用商店，沒有任何變動。',
    failed: '無法完成。如果已經扣款，請點「恢復購買」。',
    nothingToRestore: '這個商店帳號沒有可恢復的訂閱。',
    awaitingApproval: '商店尚未確認，確認後就會立即啟用進階版。',
    cancelled: '已停止等待。如果商店之後確認，進階版會自動啟用。',
  },
  status: {
    free: '免費版',
    usage: '品牌紀錄 {{brandCount}}/{{limit}} · 造型紀錄 {{styleCount}}/{{limit}}',
    active: '已啟用',
    renews: '若未取消，將於{{date}}續訂',
    unconfirmed: '請連上網路以確認進階版',
    unconfirmedNotice:
      '你的進階版已超過七天未確認。請連上網路，再點「恢復購買」。已儲存的內容都還在。',
  },
};
