import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../hooks/useApiList';
import { peopleQueries } from '../../services/peopleService';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** A shortcut to the `count` bond requests that wait for an answer. */
export const IncomingRequestsCard = ({ count }) => {
    const navigation = useNavigation();
    const requestsQuery = useApiList(peopleQueries.requests('incoming'));
    const people = requestsQuery.data?.items.slice(0, 3).map((bond) => bond.person) ?? [];
    return (
        <Card onPress={() => navigation.navigate('BondRequests')} style={styles.card}>
            <AvatarStack people={people} />
            <AppText variant="small" isBold style={styles.text}>
                {formatCount(count, 'person wants', 'people want')} to bond
            </AppText>
            <Icon name="chevron-forward" color="brand" />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: 12 },
    text: { flex: 1 },
});
