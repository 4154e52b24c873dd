const definePlayer = (displayName, age, level, distanceKm, freeTimes, otherHobbyName) => ({
    displayName,
    age,
    distanceKm,
    freeTimes,
    hobbies: [{ name: 'Tennis', level }, { name: otherHobbyName }],
});

/** The first player leads the group and hosts its sessions. */
export const JUNIOR_PLAYERS = [
    definePlayer('Erin Vaughan', 17, 'advanced', 3, ['tue-evening', 'wed-evening', 'thu-evening'], 'Running'),
    definePlayer('Idris Bello', 16, 'intermediate', 2, ['mon-evening', 'thu-evening', 'sat-morning'], 'Basketball'),
    definePlayer('Lottie Marsh', 15, 'intermediate', 4, ['tue-evening', 'thu-evening', 'sun-morning'], 'Guitar'),
    definePlayer('Kai Dawson', 15, 'casual', 1, ['tue-evening', 'wed-evening', 'sat-afternoon'], 'Football'),
    definePlayer('Mina Rahman', 14, 'beginner', 3, ['wed-evening', 'fri-evening', 'sun-afternoon'], 'Swimming'),
];

export const JUNIOR_GROUP = {
    name: 'Eastville Junior Tennis',
    hobby: { name: 'Tennis' },
    areaLabel: 'Eastville Park',
    point: { lat: 51.4741, lng: -2.5561 },
    type: 'public',
    minAge: 13,
    maxAge: 17,
    maxMembers: 24,
    description:
        'After-school tennis on the floodlit park courts, with a night for each level. We finish by half past seven, and parents are welcome to watch.',
};

/** Weekly sessions. `weekday` is 0 for Sunday. The players of a session's `level` are going to its next date. */
export const JUNIOR_SESSIONS = [
    {
        title: 'Junior social doubles',
        weekday: 2,
        level: 'casual',
        description: 'Short sets, with a new partner each time. Nobody minds a double fault.',
    },
    {
        title: 'Junior first rallies',
        weekday: 3,
        level: 'beginner',
        description: 'Soft balls and half a court to start with. We have rackets to lend.',
    },
    {
        title: 'Junior match night',
        weekday: 4,
        level: 'intermediate',
        description: 'One set of singles, then doubles. Advanced players are welcome too.',
    },
];
