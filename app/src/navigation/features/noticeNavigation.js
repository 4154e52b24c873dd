export const noticeNavigation = {};
