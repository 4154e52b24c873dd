export const tournamentsFeature = {};
