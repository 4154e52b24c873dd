export const FORMAT_LABELS = { gathering: 'Gathering', team_match: 'Team match', tournament: 'Tournament' };

export const VISIBILITY_LABELS = { invited: 'Invited only', group: 'Group members', public: 'Public' };

export const ANSWER_LABELS = { going: 'Going', maybe: 'Maybe', no: 'Not going', waiting: 'Waitlist' };

export const TEAM_COLOR_LABELS = {
    red: 'Red',
    blue: 'Blue',
    green: 'Green',
    yellow: 'Yellow',
    orange: 'Orange',
    purple: 'Purple',
    black: 'Black',
    white: 'White',
};
