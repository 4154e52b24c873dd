import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@sevenish/core/common/schemas';
import { formatDistance } from '@sevenish/core/places/distance';
import { SliderField } from './SliderField';

/** A search radius in kilometres. */
export const RadiusField = (props) => (
    <SliderField label="Radius" min={MIN_RADIUS_KM} max={MAX_RADIUS_KM} formatValue={formatDistance} {...props} />
);
