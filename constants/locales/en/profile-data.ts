export const profileData = {};
