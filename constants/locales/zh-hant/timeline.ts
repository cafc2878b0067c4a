import type * as en from '@/constants/locales/en/timeline';

export const timeline: typeof en.timeline = {
  filter: '篩選時間軸',
  filters: {
    all: '全部',
    styling: '造型',
    bought: '購買',
    measured: '測量',
    documents: '證件',
  },
  comingUp: '即將到來',
  increase: '增加 {{change}}',
  decrease: '減少 {{change}}',
  noChange: '沒有變化',
  previousSize: '原本是 {{size}}',
  rightPower: '右 {{power}}',
  leftPower: '左 {{power}}',
  valueCount_one: '{{count}} 個數值',
  valueCount_other: '{{count}} 個數值',
  add: {
    title: '新增紀錄',
    kinds: {
      brandRecord: { label: '品牌紀錄', caption: '買了什麼尺寸、合不合身' },
      styleRecord: { label: '造型紀錄', caption: '髮型、美甲、美睫或穿搭' },
      measurement: { label: '測量', caption: '長度、尺寸或度數' },
      document: { label: '證件', caption: '護照或證件的到期日' },
      preference: { label: '喜好', caption: '過敏原、喜好與禮物靈感' },
      detail: { label: '個人資料', caption: '姓名、生日、聯絡方式等' },
    },
    questions: {
      measurement: '要記錄哪一項測量？',
      preference: '要記錄哪一類喜好？',
      detail: '要記錄哪一項資料？',
    },
  },
  empty: {
    all: {
      title: '你的故事從這裡開始',
      message: '購買、測量和造型紀錄，都會按月排列。',
      action: '新增第一筆紀錄',
    },
    styling: {
      title: '還沒有造型紀錄',
      message: '記下每次剪髮、染髮或美甲，下次就能做一樣的。',
      action: '新增造型紀錄',
    },
    bought: {
      title: '還沒有購買紀錄',
      message: '記下合不合身，下次就知道該買幾號。',
      action: '新增品牌紀錄',
    },
    measured: {
      title: '還沒有測量紀錄',
      message: '每次測量都會顯示在這裡，還能看到和上次差多少。',
      action: '新增測量',
    },
    documents: {
      title: '還沒有證件',
      message: '新增護照等證件，快到期時會在這裡提示。',
      action: '新增證件',
    },
  },
};
