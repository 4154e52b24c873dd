import { registerMapRoutes } from './mapRoutes.js';

export const mapFeature = { routes: [registerMapRoutes] };
