export const tournamentNavigation = {};
