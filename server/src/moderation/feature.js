export const moderationFeature = {};
