import { useGroupMenuActions } from '../../hooks/groups/useGroupMenuActions';
import { ActionSheet } from '../common/ActionSheet';

export const GroupMenuSheet = ({ group, ...sheetProps }) => (
    <ActionSheet title={group.name} actions={useGroupMenuActions(group)} {...sheetProps} />
);
