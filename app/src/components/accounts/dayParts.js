export const DAY_PART_ICONS = { morning: 'partly-sunny', afternoon: 'sunny', evening: 'moon' };

export const DAY_PART_LABELS = { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' };
