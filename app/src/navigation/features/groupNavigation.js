export const groupNavigation = {};
