export { default } from '@sevenish/app/postcss.config.mjs';
