import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { eventQueries } from '../../services/eventService';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { EventHeadline } from './EventHeadline';

/** Leads from Discover to My plans. */
export const NextUpCard = () => {
    const navigation = useNavigation();
    const { event, invitationCount } = useApiQuery(eventQueries.nextPlan).data ?? {};
    if (!event && !invitationCount) {
        return null;
    }
    return (
        <Card onPress={() => navigation.navigate('Plans')} style={styles.card}>
            <Row gap={4}>
                <AppText isBold style={styles.title}>
                    Next up
                </AppText>
                {invitationCount > 0 ? (
                    <Tag label={formatCount(invitationCount, 'invitation')} icon="mail-unread" color="brandText" />
                ) : (
                    <AppText variant="small" color="brandText" isBold>
                        My plans
                    </AppText>
                )}
                <Icon name="chevron-forward" color="brand" />
            </Row>
            {event ? <EventHeadline event={event} /> : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 8, paddingVertical: 12 },
    title: { flex: 1 },
});
