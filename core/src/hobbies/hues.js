/** Each hobby family's colour. It keeps 4.5:1 under white content and on its own tint. */
export const HOBBY_HUES = {
    racket: '#2A6E2D',
    team: '#145CB0',
    fitness: '#B0320B',
    outdoors: '#4A6410',
    water: '#00687A',
    games: '#5E35B1',
    music: '#8E24AA',
    arts: '#AD1457',
    food: '#8F4D00',
    culture: '#3949AB',
    tech: '#00695C',
    other: '#6D4C41',
};
