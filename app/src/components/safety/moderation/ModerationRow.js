import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { safetyQueries } from '../../../services/safetyService';
import { SettingsRow } from '../../common/SettingsRow';

export const ModerationRow = () => {
    const navigation = useNavigation();
    const { data: status } = useApiQuery(safetyQueries.moderatorStatus);
    if (!status?.isModerator) {
        return null;
    }
    return (
        <SettingsRow
            icon="flag-outline"
            title="Moderation"
            description={
                status.openCount > 0 ? `${formatCount(status.openCount, 'report')} waiting` : 'No reports waiting'
            }
            onPress={() => navigation.navigate('Moderation')}
        />
    );
};
