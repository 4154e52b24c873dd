export const scenes = [
    { name: 'welcome', getMember: () => null, getPath: () => '/welcome', expectedText: 'Send me a code' },
    {
        name: 'code',
        getMember: () => null,
        getPath: () => '/sign-in?email=alex@example.com',
        expectedText: 'Six-digit code',
    },
];
