const createAccount = (displayName, description) => ({
    displayName,
    description,
    email: `${displayName.toLowerCase().replace(' ', '.')}@demo.sevenish.example`,
});

/** The test logins that the picker under the sign-in form offers. */
export const DEMO_ACCOUNTS = {
    member: createAccount('Alex Morgan', 'Plays tennis and chess, and takes lessons'),
    partner: createAccount('Maya Chen', "Alex's tennis partner"),
    organiser: createAccount('Priya Nair', 'Leads clubs and runs a tournament'),
    coach: createAccount('Tom Becker', 'Coach with paying customers'),
    teen: createAccount('Sam Okafor', 'Is 15 and sees only other under-18s'),
    moderator: createAccount('Robin Hale', 'Moderator with a report queue'),
};
