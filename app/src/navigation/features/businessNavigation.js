export const businessNavigation = {};
