import { isolateRightToLeft } from '@sevenish/core/common/text';
import { formatItemOverline, formatItemSize } from '@sevenish/core/map/labels';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { HobbyCover } from '../common/HobbyCover';
import { HobbyTag } from '../common/HobbyTag';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

const COVER_SIZE = 64;

/** The contents of a card for a group or event on the map. `trailing` goes beside the title. */
export const MapItemSummary = ({ item, trailing }) => (
    <>
        <Row gap={12}>
            <HobbyCover hobbyName={item.hobbyName} photoUrl={item.coverUrl} height={COVER_SIZE} style={styles.cover} />
            <Column gap={0} fills>
                <AppText variant="caption" color={item.kind === 'event' ? 'brandText' : 'quiet'} isBold>
                    {formatItemOverline(item)}
                </AppText>
                <AppText variant="subtitle" numberOfLines={2}>
                    {item.title}
                </AppText>
                <AppText variant="small" color="quiet" numberOfLines={1}>
                    {item.distanceLabel} · {isolateRightToLeft(item.locationLabel)}
                </AppText>
            </Column>
            {trailing}
        </Row>
        <Row gap={6} wraps>
            <HobbyTag hobbyName={item.hobbyName} level={item.level} />
            <Tag icon="people-outline" label={formatItemSize(item)} />
        </Row>
    </>
);

const styles = StyleSheet.create({
    cover: { width: COVER_SIZE, borderRadius: 12 },
});
