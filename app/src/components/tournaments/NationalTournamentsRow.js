import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../hooks/useApiList';
import { tournamentQueries } from '../../services/tournamentService';
import { Card } from '../common/Card';
import { SettingsRow } from '../common/SettingsRow';

/** Leads from My plans to the national tournaments, when any is open. */
export const NationalTournamentsRow = () => {
    const navigation = useNavigation();
    const { data, hasNextPage } = useApiList(tournamentQueries.national);
    if (!data?.items.length) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <SettingsRow
                icon="trophy"
                title="National tournaments"
                description={`${data.items.length}${hasNextPage ? '+' : ''} open for entries`}
                onPress={() => navigation.navigate('NationalTournaments')}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: 4 },
});
