export const proposalNavigation = {};
