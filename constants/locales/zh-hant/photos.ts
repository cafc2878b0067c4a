import type * as en from '@/constants/locales/en/photos';

export const photos: typeof en.photos = {
  title: '照片',
  add: '加入照片',
  adding: '加入中…',
  takePhoto: '拍照',
  chooseFromLibrary: '從相簿選擇',
  sourceMessage: 'Fitfolio 會保留一份不含位置資訊的副本。',
  position: '第 {{position}} 張照片，共 {{total}} 張',
  counter: '{{position}} / {{total}}',
  openHint: '以全螢幕顯示',
  remove: '移除第 {{position}} 張照片',
  previous: '上一張',
  next: '下一張',
  missing: '這張照片已不在手機上',
  limitReached: '每筆紀錄最多 {{limit}} 張照片，請先移除一張再加入。',
  denied: {
    camera: 'Fitfolio 沒有使用相機的權限。你可以到「設定」開啟，或不加照片直接儲存。',
    library: 'Fitfolio 沒有取用照片的權限。你可以到「設定」開啟，或不加照片直接儲存。',
  },
  openSettings: '開啟設定',
  openSettingsFailed: '無法開啟「設定」。請自行前往，在 App 列表中找到 Fitfolio。',
  stillAdding: '照片還在加入中，請稍候再儲存。',
  draftRestoreFailed: '無法復原你先前輸入的內容。',
  pickFailed: '無法加入這張照片，請再試一次。',
  draftRestored: 'Fitfolio 在加入照片時被關閉了，這是你先前輸入的內容。',
};
