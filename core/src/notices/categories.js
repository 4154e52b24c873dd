export const NOTICE_CHANNELS = ['app', 'email'];

export const NOTICE_CATEGORY_LABELS = {
    messages: 'Messages',
    bonds: 'Bonds',
    groups: 'Groups',
    events: 'Events and meetups',
    reminders: 'Reminders',
    tournaments: 'Tournaments',
    payments: 'Payments',
    tasks: 'Tasks',
    safety: 'Safety',
};

export const NOTICE_CATEGORIES = Object.keys(NOTICE_CATEGORY_LABELS);
