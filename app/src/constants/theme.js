import { HOBBY_HUES } from '@sevenish/core/hobbies/hues';

const SHARED_COLORS = {
    actionGradient: ['#C2185B', '#AD1457'],
    onGradient: '#FFFFFF',
    onGradientTint: '#FFFFFF33',
    scrim: '#00000080',
    viewer: '#000000',
    inactiveTrack: '#8E8E93',
};

export const LIGHT_COLORS = {
    ...SHARED_COLORS,
    brand: '#E91E63',
    brandText: '#C2185B',
    onBrand: '#FFFFFF',
    headerGradient: ['#E91E63', '#C2185B', '#AD1457'],
    page: '#F8F9FA',
    card: '#FFFFFF',
    field: '#F5F5F5',
    bubble: '#F0F2F5',
    text: '#333333',
    quiet: '#666666',
    outline: '#E0E0E0',
    good: '#2A722E',
    bad: '#C62828',
    caution: '#BF360C',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
    map: {
        ground: '#D3E6D0',
        outskirts: '#E4EDD9',
        town: '#F8F3E6',
        grid: '#3C5A460D',
        ring: '#4F6F5A4D',
        ringLabel: '#FFFFFFCC',
        label: '#4A5C50',
        legend: '#FFFFFFCC',
        radiusOnBasemap: '#E91E630D',
        radiusOnGround: '#FFFFFF47',
    },
    hues: HOBBY_HUES,
};

export const DARK_COLORS = {
    ...SHARED_COLORS,
    brand: '#FF4081',
    // One step lighter than the brand, to keep 4.5:1 on a brand tint.
    brandText: '#FF6B9D',
    onBrand: '#121212',
    headerGradient: ['#1E1E1E', '#1E1E1E'],
    page: '#121212',
    card: '#1E1E1E',
    field: '#333333',
    bubble: '#2C2C2E',
    text: '#FFFFFF',
    quiet: '#AAAAAA',
    outline: '#333333',
    good: '#69F0AE',
    bad: '#FF6E6E',
    caution: '#FFD740',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
    map: {
        ground: '#15201E',
        outskirts: '#1D2828',
        town: '#293135',
        grid: '#FFFFFF08',
        ring: '#B5CCC438',
        ringLabel: '#121212B3',
        label: '#B5C4BF',
        legend: '#121212B3',
        radiusOnBasemap: '#FF40810D',
        radiusOnGround: '#FFFFFF08',
    },
    hues: {
        racket: '#81C784',
        team: '#64B5F6',
        fitness: '#FF8A65',
        outdoors: '#C5D86D',
        water: '#4DD0E1',
        games: '#B39DDB',
        music: '#CE93D8',
        arts: '#F48FB1',
        food: '#FFB74D',
        culture: '#9FA8DA',
        tech: '#80CBC4',
        other: '#BCAAA4',
    },
};

/** Backgrounds for white content (covers, pins, initials), the same in both themes. */
export const SOLID_HUES = LIGHT_COLORS.hues;

/** The shirt colours of a team match, the same in both themes. */
export const TEAM_COLORS = {
    red: '#E53935',
    blue: '#1E88E5',
    green: '#43A047',
    yellow: '#FDD835',
    orange: '#FB8C00',
    purple: '#8E24AA',
    black: '#212121',
    white: '#FFFFFF',
};

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_APP_WIDTH = 560;

/** The largest font scale for text in a bar, badge or other control that cannot grow with it. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

/** Returns a six-digit hex `color` at 10% opacity. */
export const getTint = (color) => `${color}1A`;
