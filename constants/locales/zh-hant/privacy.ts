import type * as en from '@/constants/locales/en/privacy';

export const privacy: typeof en.privacy = {
  lock: {
    title: 'Fitfolio 已鎖定',
    message: '解鎖後即可查看筆記本。',
    unlock: '解鎖',
  },
  maskFailed: '無法在切換 App 時隱藏 Fitfolio，請重新開啟 App 再試一次。',
  title: '你的隱私',
  headline: '筆記本只留在這支手機',
  summary: '沒有帳號、伺服器、廣告或追蹤。',
  sections: {
    storage: '存了什麼、存在哪裡',
    visibility: '誰看得到',
    control: '哪些資料會離開手機',
  },
  facts: {
    notebook: {
      title: '存在 Fitfolio 的專屬空間',
      text: '你的尺寸、紀錄、喜好和個人資料，都存放在其他 App 無法讀取的地方。',
    },
    photos: {
      title: '照片不含位置資訊',
      text: 'Fitfolio 會為你加入的每張照片保留一份副本，並移除拍攝地點。',
    },
    backups: {
      title: '不納入雲端備份',
      text: '手機的雲端備份不包含筆記本。手機遺失時，只能靠匯出的檔案還原。',
    },
    documents: {
      title: '不保存完整證件號碼',
      text: '證件只記錄名稱、到期日和末四碼，也沒有填寫卡號或密碼的欄位。',
    },
    sensitive: {
      title: '私密資料會隱藏',
      text: '姓名、電話、地址、生日、緊急聯絡人、證件，以及你設為私密的內容，都要驗證身分後才會完整顯示。',
    },
    lock: {
      title: 'App 鎖定保護的是畫面',
      text: '它能防止別人拿起你的手機就查看，但不會加密筆記本；儲存的資料由手機密碼保護。',
    },
    widget: {
      title: '小工具只顯示你選的內容',
      text: '最多四個你自己的尺寸，不必解鎖就看得到。絕不顯示過敏原、證件或聯絡方式。',
    },
    sharing: {
      title: '只有你主動送出的內容',
      text: '分享、匯出和複製都由你決定。匯出的檔案沒有加密，請妥善保管。',
    },
    purchases: {
      title: '購買由 App 商店處理',
      text: '商店看不到你的筆記本，Fitfolio 也看不到你的信用卡。',
    },
  },
};
