// A conversation is a list of bursts. A burst starts at `at` ([day offset, time]) or `minutesAgo`, and each of
// its lines is `[speaker, text, options]`. A speaker is a key of the demo accounts, or an index among the thread's
// generated members. In a text, "{speaker}" is a mention. Options: `repliesTo` (how many lines back), `reactions`
// (speakers by emoji), `isPinned`, and `file` (a key of DEMO_CHAT_FILES).

export const PRIVATE_CONVERSATIONS = {
    partner: [
        {
            at: [-4, '18:12'],
            lines: [
                ['partner', 'That second set was far too close. Who taught you that drop shot?'],
                ['member', 'Tom. Six lessons and it has gone over the net twice', { reactions: { '😂': ['partner'] } }],
                ['partner', "Both times against me, then. I'm having my racket restrung out of spite."],
            ],
        },
        {
            at: [-1, '12:40'],
            lines: [
                ['partner', "They've resurfaced the courts at Redland Green!", { file: 'court' }],
                ['member', 'No more blaming the bounce. Are the floodlights working?'],
                ['partner', 'Until nine. You book at courts.example.com/redland', { repliesTo: 1 }],
                ['member', "Perfect. I'll bring new balls", { reactions: { '👍': ['partner'] } }],
            ],
        },
        {
            minutesAgo: 25,
            lines: [
                ['partner', 'Rematch this week?'],
                ['partner', 'Loser buys the coffee at the café ☕'],
            ],
        },
    ],
    organiser: [
        {
            at: [-3, '09:05'],
            lines: [
                ['organiser', 'Could you look after the bibs next week? I might be late from work.'],
                ['member', "Of course. I'll even wash them."],
                ['organiser', 'A first in club history 🙏'],
            ],
        },
    ],
    coach: [
        {
            at: [-2, '20:15'],
            lines: [
                ['coach', 'Good work today. Toss a little further in front and the serve will look after itself.'],
                ['coach', 'Ten minutes of these before you play.', { file: 'drills' }],
                ['member', 'Thanks Tom, see you next week'],
            ],
        },
    ],
};

/** By the hobby that the main member shares with the friend, who is speaker 0. */
export const FRIEND_CONVERSATIONS = {
    Chess: [
        {
            at: [-6, '21:30'],
            lines: [
                [0, 'I went through our game. You had mate in three on move 31.'],
                ['member', 'I did not need to know that'],
            ],
        },
    ],
    Hiking: [
        {
            at: [-9, '16:48'],
            lines: [
                ['member', 'Did you get home before the rain?'],
                [0, 'Just about. Worth it for this.', { file: 'hills', reactions: { '❤️': ['member'] } }],
            ],
        },
    ],
};

export const GROUP_CONVERSATIONS = {
    tennis: [
        {
            at: [-8, '08:20'],
            lines: [
                ['member', 'The gate code is now 4417. Last one out, please lock up.', { isPinned: true }],
                ['partner', 'Who brings the balls, week by week.', { file: 'rota', reactions: { '🙏': [0, 1] } }],
                [2, 'Court 2 at its best', { file: 'court' }],
            ],
        },
        {
            at: [-1, '19:02'],
            lines: [
                [0, 'Has anyone picked up a blue racket cover?'],
                [0, 'I think I left it by the café.'],
                ['member', "Got it, it's in my bag", { repliesTo: 2, reactions: { '🙏': [0], '👍': [1, 'partner'] } }],
                ['partner', '{member} are we playing doubles on Thursday?'],
                ['member', 'Yes, two courts from seven', { reactions: { '🎉': ['partner', 0, 1, 2] } }],
            ],
        },
    ],
    fiveASide: [
        {
            at: [-3, '21:10'],
            lines: [
                ['organiser', 'Pitch 3, £5 each, trainers or astros only. No studs!', { isPinned: true }],
                [0, 'Great game tonight. 9–8 and my legs have resigned.', { reactions: { '😂': [1, 2, 'member'] } }],
                ['member', 'That last goal was offside'],
                [1, 'There is no offside in five-a-side', { repliesTo: 1, reactions: { '👏': [0, 'organiser'] } }],
            ],
        },
        {
            minutesAgo: 95,
            lines: [
                [2, 'Can I bring a friend next week? She plays in goal.'],
                ['organiser', 'Someone who wants to go in goal? Bring her every week.', { repliesTo: 1 }],
                ['organiser', '{member} do you still have the bibs?'],
            ],
        },
    ],
    chess: [
        {
            at: [-2, '17:35'],
            lines: [
                ['organiser', "We have the upstairs room from now on, so there's space for twelve boards."],
                ['teen', 'Could someone show me the Caro-Kann?'],
                [
                    0,
                    'Come half an hour early and we can go through it.',
                    { repliesTo: 1, reactions: { '🙏': ['teen'] } },
                ],
            ],
        },
    ],
    hiking: [
        {
            minutesAgo: 240,
            lines: [
                ['moderator', 'From the top of Crook Peak', { file: 'hills', reactions: { '❤️': [0, 1, 2] } }],
                [0, 'How muddy is the path from Cross?'],
                ['moderator', 'Boots, not trainers.', { repliesTo: 1 }],
                [1, 'I have two spare seats from Bedminster for the next one.'],
            ],
        },
    ],
};
