import { registerPlaceRoutes } from './placeRoutes.js';

export const placesFeature = { routes: [registerPlaceRoutes] };
