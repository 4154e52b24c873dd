import { StyleSheet } from 'react-native';
import { useOpenMapItem } from '../../hooks/map/useOpenMapItem';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MapItemSummary } from './MapItemSummary';

export const PinPreviewCard = ({ item, onClose }) => {
    const openItem = useOpenMapItem();
    const closeButton = (
        <IconButton icon="close" label="Close preview" color="quiet" onPress={onClose} style={styles.close} />
    );
    return (
        <Card>
            <MapItemSummary item={item} trailing={closeButton} />
            <Button label={`Open ${item.kind}`} onPress={() => openItem(item)} />
        </Card>
    );
};

const styles = StyleSheet.create({
    close: { alignSelf: 'flex-start', margin: -10 },
});
