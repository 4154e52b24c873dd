const COORDINATE_PREFIX_LENGTH = 8;

/** The only roles that may learn the name of each of these people. */
const VIEWER_ROLES_BY_HIDDEN_PERSON = {
    otherCustomer: ['staff', 'leader'],
    minor: ['leader'],
    deleted: ['moderator'],
    suspended: ['moderator'],
};

function getPrivateValues(personKey, { email, birthDate, homePoint, displayName }, role) {
    const isNameVisible = VIEWER_ROLES_BY_HIDDEN_PERSON[personKey]?.includes(role) ?? true;
    return {
        email,
        birthDate,
        homeLat: String(homePoint.lat).slice(0, COORDINATE_PREFIX_LENGTH),
        homeLng: String(homePoint.lng).slice(0, COORDINATE_PREFIX_LENGTH),
        ...(isNameVisible ? {} : { displayName }),
    };
}

/** Lists the values of other people in `responseText` that `role` must not receive. */
export function listLeaks(people, role, responseText) {
    return Object.entries(people)
        .filter(([personKey, { user }]) => user && personKey !== role)
        .flatMap(([personKey, { user }]) =>
            Object.entries(getPrivateValues(personKey, user, role))
                .filter(([, value]) => responseText.includes(value))
                .map(([field]) => `${role} received ${personKey}.${field}`),
        );
}
