import { useOpenMapItem } from '../../hooks/map/useOpenMapItem';
import { Card } from '../common/Card';
import { MapItemSummary } from './MapItemSummary';

export const MapItemCard = ({ item }) => {
    const openItem = useOpenMapItem();
    return (
        <Card onPress={() => openItem(item)}>
            <MapItemSummary item={item} />
        </Card>
    );
};
