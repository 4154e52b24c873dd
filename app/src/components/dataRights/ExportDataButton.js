import { useShareFile } from '../../hooks/useShareFile';
import { EXPORT_DOWNLOAD } from '../../services/dataRightsService';
import { Button } from '../common/Button';

export const ExportDataButton = () => {
    const sharing = useShareFile();
    return (
        <Button
            label="Export data"
            variant="outlined"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(EXPORT_DOWNLOAD)}
        />
    );
};
