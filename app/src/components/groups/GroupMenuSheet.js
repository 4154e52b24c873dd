import { useConfirmHandOver } from '../../hooks/groups/useConfirmHandOver';
import { useGroupMenuActions } from '../../hooks/groups/useGroupMenuActions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionSheet } from '../common/ActionSheet';
import { LeaderPickerSheet } from './LeaderPickerSheet';

export const GroupMenuSheet = ({ group, ...sheetProps }) => {
    const leaderPicker = useDisclosure();
    const confirmHandOver = useConfirmHandOver(group.id);
    const actions = useGroupMenuActions(group, { onHandOver: leaderPicker.open });
    return (
        <>
            <ActionSheet title={group.name} actions={actions} {...sheetProps} />
            <LeaderPickerSheet
                groupId={group.id}
                isOpen={leaderPicker.isOpen}
                onClose={leaderPicker.close}
                onSelect={confirmHandOver}
            />
        </>
    );
};
