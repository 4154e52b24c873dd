import sharp from 'sharp';

const COURT_SHAPES = `
    <rect width="1200" height="800" fill="#BFE3F7"/>
    <circle cx="1010" cy="110" r="56" fill="#FFF3B0"/>
    <g fill="#3E7C47">
        <circle cx="90" cy="270" r="130"/><circle cx="290" cy="290" r="110"/><circle cx="520" cy="270" r="120"/>
        <circle cx="760" cy="300" r="105"/><circle cx="950" cy="290" r="100"/><circle cx="1140" cy="260" r="125"/>
    </g>
    <rect y="320" width="1200" height="480" fill="#4F9D69"/>
    <g stroke="#FFFFFF" stroke-width="7" fill="none">
        <path d="M380 350h440l320 420H60z" fill="#2F6DB5"/>
        <path d="M435 350 195 770M765 350l240 420M406 400h388M269 640h662M600 400v240"/>
    </g>
    <rect x="240" y="420" width="720" height="75" fill="#14202B" opacity="0.45"/>
    <path d="M240 500v-80h720v80" stroke="#F5F5F5" stroke-width="9" fill="none"/>
    <circle cx="790" cy="705" r="22" fill="#DDF247"/>`;

const HILL_SHAPES = `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FB8E8"/><stop offset="0.6" stop-color="#FFD9A8"/></linearGradient>
    <rect width="1200" height="800" fill="url(#sky)"/>
    <circle cx="820" cy="350" r="80" fill="#FFF4D6"/>
    <path d="M0 430Q220 300 460 400T900 400T1200 360V800H0z" fill="#8FA9B8"/>
    <path d="M0 520Q300 560 620 470T1200 520V800H0z" fill="#5E9470"/>
    <path d="M0 580Q260 500 600 630T1200 640V800H0z" fill="#38703F"/>
    <path d="M520 800Q480 700 340 660T230 552" stroke="#D9C79A" stroke-width="18" fill="none"/>`;

async function drawPhoto(shapes) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${shapes}</svg>`;
    return { name: 'photo.jpg', bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

const buildTextFile = (name, lines) => ({ name, bytes: Buffer.from(lines.join('\n')) });

/** Each function returns an upload `{ name, bytes }`, or a promise of one. */
export const DEMO_CHAT_FILES = {
    court: () => drawPhoto(COURT_SHAPES),
    hills: () => drawPhoto(HILL_SHAPES),
    rota: () => buildTextFile('Ball rota.csv', ['Week,Brings the balls', '1,Alex', '2,Maya', '3,Alex', '4,Maya']),
    drills: () =>
        buildTextFile('Serve drills.txt', ['20 tosses, no racket', '20 shadow swings', '20 serves at half pace']),
};
