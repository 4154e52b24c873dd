import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../environment/loadEnvironment.js';

const APP_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/src');

const mark = JSON.parse(await readFile(path.join(APP_SOURCE_DIRECTORY, 'constants/brandMark.json'), 'utf8'));

// The seven is cut out of the bubble, because Android draws notification icons from the alpha channel alone.
const buildSvg = ({ background, markScale }) => `
<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${mark.viewBox}">
  <linearGradient id="brand" x2="0" y2="1"><stop stop-color="#E91E63"/><stop offset="1" stop-color="#AD1457"/></linearGradient>
  <mask id="seven">
    <rect width="100" height="100" fill="white"/>
    <path d="${mark.sevenPath}" fill="none" stroke="black" stroke-width="${mark.sevenStrokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <rect width="100" height="100" fill="${background}"/>
  <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
    <path d="${mark.bubblePath}" fill="white" mask="url(#seven)"/>
  </g>
</svg>`;

const renderImage = (fileName, options) =>
    sharp(Buffer.from(buildSvg(options))).toFile(path.join(APP_SOURCE_DIRECTORY, 'assets', fileName));

await renderImage('icon.png', { background: 'url(#brand)', markScale: 0.74 });
await renderImage('mark.png', { background: 'none', markScale: 0.52 });
