export const peopleNavigation = {};
