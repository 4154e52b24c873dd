export const CUP_TEAM_NAMES = [
    'Easton Athletic',
    'Bedminster Town',
    'Real Redland',
    'Totterdown United',
    'Clifton Casuals',
    'Inter Montpelier',
    'Southville Swifts',
    'Horfield Harriers',
    'Fishponds Rovers',
    'Dynamo Hotwells',
    'Knowle Wanderers',
    'St Pauls Strikers',
    'Cotham Comets',
    'Brislington Bees',
    'Windmill Hill',
];

export const CHESS_GUEST_NAMES = ['Irina Petrova', 'Gareth Lloyd', 'Mei Tanaka', 'Abdi Warsame'];

/** The first venue hosts the finals. */
export const NATIONAL_VENUES = [
    {
        name: 'Edgbaston Padel Hall',
        point: { lat: 52.4616, lng: -1.915 },
        teamNames: ['Brum Bandejas', 'Moseley Smash', 'Coventry Lobs', 'Black Country Pair'],
    },
    {
        name: 'Bristol Harbour Courts',
        point: { lat: 51.4478, lng: -2.6062 },
        teamNames: ['Bath Glass Act', 'Cardiff Víboras', 'Severn Aces', 'Exeter Drop Shots'],
    },
    {
        name: 'Leeds Dock Courts',
        point: { lat: 53.7906, lng: -1.5322 },
        teamNames: ['York Minstrels', 'Steel City Spin', 'Tyne Tiebreakers'],
    },
];
