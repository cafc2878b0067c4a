/** A joined emoji, a flag, Arabic, Hebrew, a direction override, and markup of i18next and SQL. */
const UNUSUAL_TEXT = '👩🏽‍🦱🇹🇼 مقاس כחול \u202eabc {{name}} $t(common.save) $& \'%_"\\';

export function createUnusualText(length: number) {
  return UNUSUAL_TEXT.padEnd(length, '語');
}
