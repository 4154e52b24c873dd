import { getDemoTime } from '../city.js';

const PLACES = {
    redland: { label: 'Redland Green courts', point: { lat: 51.4727, lng: -2.6056 } },
    canford: { label: 'Canford Park', point: { lat: 51.4957, lng: -2.6262 } },
    ashtonGate: { label: 'Ashton Gate 3G, pitch 2', point: { lat: 51.4405, lng: -2.6188 } },
    watershed: { label: 'Watershed café', point: { lat: 51.4513, lng: -2.5981 } },
    castlePark: { label: 'Castle Park bandstand', point: { lat: 51.4558, lng: -2.5879 } },
};

/** Returns an option of a proposal at the place `placeKey`, `dayOffset` days from today. */
export const buildDemoOption = (placeKey, dayOffset, time) => ({
    ...PLACES[placeKey],
    at: getDemoTime(dayOffset, time),
});
