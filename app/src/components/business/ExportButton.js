import { useShareFile } from '../../hooks/useShareFile';
import { getExportFile } from '../../services/businessService';
import { IconButton } from '../common/IconButton';

export const ExportButton = ({ dashboard, listName, filters }) => {
    const shareFile = useShareFile();
    return (
        <IconButton
            icon="download-outline"
            label="Export as CSV"
            variant="tinted"
            isBusy={shareFile.isPending}
            onPress={() => shareFile.mutate(getExportFile(dashboard, listName, filters))}
        />
    );
};
