import { TARGET_KIND_NOUNS } from '@sevenish/core/moderation/labels';
import { QueryScreen } from '../../components/common/QueryScreen';
import { ReportForm } from '../../components/safety/ReportForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';
import { safetyQueries } from '../../services/safetyService';

export const ReportScreen = ({ route }) => {
    const { targetKind, targetId } = route.params;
    const previewQuery = useApiQuery(safetyQueries.targetPreview({ targetKind, targetId }), UNCACHED_QUERY_OPTIONS);
    const title = `Report ${TARGET_KIND_NOUNS[targetKind]}`;
    return (
        <QueryScreen title={title} query={previewQuery}>
            {(preview) => (
                <ReportForm
                    key={targetId}
                    title={title}
                    targetKind={targetKind}
                    targetId={targetId}
                    preview={preview}
                />
            )}
        </QueryScreen>
    );
};
