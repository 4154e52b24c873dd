export const peopleFeature = {};
