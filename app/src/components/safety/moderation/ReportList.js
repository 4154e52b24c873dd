import { useNavigation } from '@react-navigation/native';
import { CLOSED_REPORT_RETENTION_DAYS } from '@sevenish/core/moderation/schemas';
import { useApiList } from '../../../hooks/useApiList';
import { UNCACHED_QUERY_OPTIONS } from '../../../services/queryCache';
import { safetyQueries } from '../../../services/safetyService';
import { EmptyState } from '../../common/EmptyState';
import { QueryList } from '../../common/QueryList';
import { ReportCard } from './ReportCard';

const EMPTY_STATES = {
    open: {
        icon: 'shield-checkmark-outline',
        title: 'No reports waiting',
        message: "You'll get a notice when a new one arrives.",
    },
    closed: {
        icon: 'archive-outline',
        title: 'No recent decisions',
        message: `Decided reports stay here for ${CLOSED_REPORT_RETENTION_DAYS} days.`,
    },
};

export const ReportList = ({ status }) => {
    const navigation = useNavigation();
    const reportsQuery = useApiList(safetyQueries.reports(status), UNCACHED_QUERY_OPTIONS);
    const renderReport = (report) => (
        <ReportCard report={report} onPress={() => navigation.navigate('ReviewReport', { reportId: report.id })} />
    );
    return (
        <QueryList query={reportsQuery} renderItem={renderReport} empty={<EmptyState {...EMPTY_STATES[status]} />} />
    );
};
