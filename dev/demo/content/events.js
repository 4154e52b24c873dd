const defineVenue = (venueLabel, lat, lng) => ({ venueLabel, point: { lat, lng } });

export const FIVE_A_SIDE = {
    title: 'Tuesday five-a-side',
    ...defineVenue('Ashton Gate 3G, pitch 2', 51.4405, -2.6188),
    description: 'Four pounds each, paid to Priya on the night. Be changed and on the pitch five minutes early.',
    format: 'team_match',
    frequency: 'weekly',
    level: 'casual',
    capacity: 10,
    teams: [
        { name: 'Bibs', color: 'orange' },
        { name: 'Shirts', color: 'blue' },
    ],
};

export const DOUBLES = {
    title: 'Floodlit doubles',
    hobby: { name: 'Tennis' },
    ...defineVenue('Canford Park, court 3', 51.4957, -2.6262),
    description: 'Two sets, swapping partners in between. New balls provided.',
    visibility: 'public',
    level: 'intermediate',
    capacity: 4,
};

export const CHESS_AND_COFFEE = {
    title: 'Chess and coffee',
    hobby: { name: 'Chess' },
    ...defineVenue('Watershed café', 51.4513, -2.5981),
    description: 'Unrated games at the window tables. Look for the green boards.',
    visibility: 'public',
    capacity: 8,
};

export const GAMES_NIGHT = {
    title: "Maya's birthday games night",
    hobby: { name: 'Board games' },
    ...defineVenue('The back room, Christmas Steps', 51.4562, -2.5971),
    description: 'No presents, just bring your favourite game.',
    visibility: 'invited',
    capacity: 12,
    maxGuests: 1,
};

/** Events at a group's own meeting area, by DEMO_GROUPS key. `schedule` is `[dayOffset, start, end]`. */
export const GROUP_EVENTS = {
    hiking: { title: 'Avon Gorge loop, 14 km', schedule: [5, '09:30', '14:00'], capacity: 16, maxGuests: 2 },
    chess: { title: 'Endgame clinic', schedule: [8, '18:30', '20:30'], capacity: 20, visibility: 'group' },
    tennis: { title: 'Serve practice', schedule: [10, '08:00', '09:00'], capacity: 8, visibility: 'group' },
    running: { title: 'Easy harbour 5k', schedule: [1, '18:30', '19:15'], capacity: 25, level: 'beginner' },
    boardGames: { title: 'Learn something new night', schedule: [3, '19:00', '22:30'], capacity: 18 },
    bouldering: { title: 'New set session', schedule: [4, '18:00', '20:00'], capacity: 12 },
    cycling: { title: 'Railway path to Bath', schedule: [9, '10:00', '14:00'], capacity: 14, level: 'casual' },
    teens: { title: 'After-school session', schedule: [3, '16:30', '18:00'], capacity: 10, visibility: 'group' },
};
