import { useShareFile } from '../../../hooks/useShareFile';
import { getExportFile } from '../../../services/businessService';
import { ActionSheet } from '../../common/ActionSheet';

const EXPORTS = [
    { listName: 'charges', icon: 'card-outline', title: 'Export payments' },
    { listName: 'credits', icon: 'wallet-outline', title: 'Export credits' },
    { listName: 'log', icon: 'time-outline', title: 'Export the log' },
];

export const ClosedGroupSheet = ({ group, ...sheetProps }) => {
    const shareFile = useShareFile();
    const actions = EXPORTS.map(({ listName, ...rowProps }) => ({
        ...rowProps,
        onPress: () => shareFile.mutate(getExportFile({ groupId: group.id, groupName: group.name }, listName)),
    }));
    return <ActionSheet title={group.name} actions={actions} {...sheetProps} />;
};
