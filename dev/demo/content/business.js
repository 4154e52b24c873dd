export const BUSINESS = { name: 'Clifton Tennis School', category: 'Sports coaching', country: 'GB' };

export const SCHOOL_GROUP = {
    name: 'Clifton Tennis School',
    description:
        'Small-group lessons for adults, from first serve to first league match. Rackets and balls are provided. ' +
        'Pay for a month at a time and use your credit for whichever sessions suit you.',
    hobby: { name: 'Tennis' },
    type: 'business',
    point: { lat: 51.4669, lng: -2.6205 },
    areaLabel: 'Clifton Down courts',
    minAge: 16,
    maxAge: 99,
    maxMembers: 60,
};

/** One item a month, oldest first: how many customers took lessons. */
export const MONTHLY_CUSTOMER_COUNTS = [4, 6, 5, 8, 9, 12];

export const TASKS = [
    { title: 'Restring the four loan rackets', assigneeKey: 'staff', dueDayOffset: -2, status: 'doing' },
    { title: 'Book the indoor courts for next month', assigneeKey: 'owner', dueDayOffset: 1 },
    { title: 'Draw up groups for the club ladder', assigneeKey: 'staff', dueDayOffset: 5 },
    { title: 'Renew the first aid certificate', assigneeKey: 'owner', dueDayOffset: 20, status: 'doing' },
    { title: 'Ask about floodlights on court 3' },
    { title: 'Order six dozen balls', assigneeKey: 'staff', status: 'done' },
];

export const TEXT_DOCUMENTS = [
    {
        name: 'Coaching rota.csv',
        visibleTo: 'staff',
        text: 'Day,Coach\nTuesday,Head coach\nThursday,Assistant\nSaturday,Both\n',
    },
    {
        name: 'Warm-up routine.txt',
        visibleTo: 'all',
        text: 'Two laps of the court, arm circles, ten side steps each way, then mini tennis in the service boxes.\n',
    },
    {
        name: 'Weekly timetable.csv',
        visibleTo: 'all',
        text: 'Day,Time,Session\nTuesday,19:00,Beginners\nThursday,19:00,Improvers\nSaturday,10:00,Match play\n',
    },
    {
        name: 'Prices and terms.txt',
        visibleTo: 'all',
        text: 'A group lesson is £18, and a private hour is £40. Cancel a day ahead and keep your credit.\n',
    },
];

const drawCourt = (x) => `
    <g transform="translate(${x} 90)" fill="none" stroke="#FFF" stroke-width="5">
        <rect width="200" height="420" fill="#1565C0" />
        <path d="M25 0V420M175 0V420M25 100H175M25 320H175M100 100V320M-12 210H212" />
    </g>`;

export const COURT_PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#2E7D32" />${[50, 300, 550].map(drawCourt).join('')}
</svg>`;
