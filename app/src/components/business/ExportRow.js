import { useShareFile } from '../../hooks/useShareFile';
import { getExportFile } from '../../services/businessService';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

/** Puts a list's export button beside `children`, its search or filter field. */
export const ExportRow = ({ dashboard, listName, filters, children }) => {
    const shareFile = useShareFile();
    return (
        <Row>
            <Column fills>{children}</Column>
            <IconButton
                icon="download-outline"
                label="Export as CSV"
                variant="tinted"
                isBusy={shareFile.isPending}
                onPress={() => shareFile.mutate(getExportFile(dashboard, listName, filters))}
            />
        </Row>
    );
};
