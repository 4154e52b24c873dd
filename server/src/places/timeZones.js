import lookUpTimeZone from '@photostructure/tz-lookup';

/** Returns the IANA time zone at `point`. */
export const getTimeZone = (point) => lookUpTimeZone(point.lat, point.lng);
