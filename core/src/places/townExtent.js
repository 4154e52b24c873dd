const RESIDENTS_PER_SQUARE_KM = 5000;

/** Estimates the radius of a town's built-up area from its population. */
export const estimateTownRadiusKm = (town) => Math.sqrt(town.population / RESIDENTS_PER_SQUARE_KM / Math.PI);
