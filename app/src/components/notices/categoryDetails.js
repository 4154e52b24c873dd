/** `hue` is a key of the theme's `hues`. `descriptions` say what each channel's toggle controls. */
export const CATEGORY_DETAILS = {
    messages: {
        icon: 'chatbubbles-outline',
        hue: 'team',
        descriptions: { app: 'New messages and mentions', email: 'A summary of what you left unread' },
    },
    bonds: {
        icon: 'person-add-outline',
        hue: 'arts',
        descriptions: { app: 'Requests and new bonds', email: 'Requests waiting for your answer' },
    },
    groups: {
        icon: 'people-outline',
        hue: 'games',
        descriptions: { app: 'Invites, requests and roles', email: 'Invites, requests and big changes' },
    },
    events: {
        icon: 'calendar-outline',
        hue: 'fitness',
        descriptions: { app: 'Invites, proposals and changes', email: 'Cancellations, moves and freed places' },
    },
    reminders: {
        icon: 'alarm-outline',
        hue: 'water',
        descriptions: { app: 'Before your plans start', email: 'Before your plans start' },
    },
    tournaments: {
        icon: 'trophy-outline',
        hue: 'food',
        descriptions: { app: 'Draws, matches and results', email: 'Changes to your entry or matches' },
    },
    payments: {
        icon: 'card-outline',
        hue: 'racket',
        descriptions: { app: 'Charges, receipts and refunds', email: 'Charges and refunds' },
    },
    tasks: {
        icon: 'checkbox-outline',
        hue: 'tech',
        descriptions: { app: 'Tasks given to you', email: 'Tasks given to you' },
    },
    safety: {
        icon: 'shield-checkmark-outline',
        hue: 'culture',
        descriptions: { app: 'Reports and decisions', email: 'Decisions about your account' },
    },
};
