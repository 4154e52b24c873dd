import { POSITION_INTERVAL_MS } from '@sevenish/core/business/positionSchemas';
import { getDistanceKm } from '@sevenish/core/places/distance';
import { formatTime, formatTimeAgo } from '@sevenish/core/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { PersonRow } from '../../common/PersonRow';
import { Row } from '../../common/Row';
import { ScrollContent } from '../../common/ScrollContent';
import { Tag } from '../../common/Tag';
import { MapView } from '../../map/MapView';

const MIN_VIEW_RADIUS_KM = 0.25;
const VIEW_MARGIN_FACTOR = 1.3;
const STALE_AFTER_MS = 3 * POSITION_INTERVAL_MS;

/** Doubles until it covers everyone, so the map refits rarely and not at each new position. */
function getViewRadiusKm(center, positions) {
    const distancesKm = positions.map((position) => getDistanceKm(center, position) * VIEW_MARGIN_FACTOR);
    return 2 ** Math.ceil(Math.log2(Math.max(MIN_VIEW_RADIUS_KM, ...distancesKm)));
}

function formatVenueDistance(distanceKm) {
    const distance = distanceKm < 1 ? `${Math.round(distanceKm * 100) * 10} m` : `${distanceKm.toFixed(1)} km`;
    return `${distance} from venue`;
}

/** The venue and the shared positions of a live event, on a map and in a list with each position's age. */
export const LiveEventMap = ({ event, hobbyName }) => {
    const now = useNow();
    const [selectedPinId, setSelectedPinId] = useState(null);
    const { point, positions, venueLabel } = event;

    const pins = [
        { id: event.id, point, label: venueLabel, hobbyName, shape: 'square' },
        ...positions.map(({ person, lat, lng }) => ({
            id: person.id,
            point: { lat, lng },
            label: person.displayName,
            person,
        })),
    ];

    const renderPosition = (position) => {
        const { person, at } = position;
        const isStale = now - new Date(at) > STALE_AFTER_MS;
        return (
            <PersonRow
                key={person.id}
                person={person}
                subtitle={formatVenueDistance(getDistanceKm(point, position))}
                onPress={() => setSelectedPinId(person.id)}
            >
                <Tag
                    icon={person.id === selectedPinId ? 'location' : null}
                    label={formatTimeAgo(at, { now })}
                    color={isStale ? 'caution' : 'good'}
                />
            </PersonRow>
        );
    };

    return (
        <>
            <MapView
                label="Live positions"
                center={point}
                viewRadiusKm={getViewRadiusKm(point, positions)}
                pins={pins}
                selectedPinId={selectedPinId}
                onPinsPress={([pin]) => setSelectedPinId(pin.id)}
                style={styles.map}
            />
            <Column fills>
                <ScrollContent>
                    <Card>
                        <Row>
                            <Column gap={0} fills>
                                <AppText role="heading" aria-level={2} variant="subtitle">
                                    {event.title}
                                </AppText>
                                <AppText variant="small" color="quiet">
                                    {positions.length} sharing · until {formatTime(event.endsAt)}
                                </AppText>
                            </Column>
                            <Tag icon="radio" label="Live" color="brandText" />
                        </Row>
                        {positions.map(renderPosition)}
                        {positions.length === 0 ? (
                            <Banner
                                color="quiet"
                                message="Members who are going can switch sharing on from the event's page."
                            />
                        ) : null}
                    </Card>
                </ScrollContent>
            </Column>
        </>
    );
};

const styles = StyleSheet.create({
    map: { flex: 1.2 },
});
