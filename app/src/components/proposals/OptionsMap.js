import { MapPreview } from '../map/MapPreview';

const MAP_HEIGHT = 110;

/** Shows the spot of `options` if they all have the same one. */
export const OptionsMap = ({ options, hobbyName }) => {
    const [{ point }] = options;
    const hasOnePoint = options.every((option) => option.point.lat === point.lat && option.point.lng === point.lng);
    return hasOnePoint ? <MapPreview point={point} hobbyName={hobbyName} height={MAP_HEIGHT} /> : null;
};
