export const styling = {};
