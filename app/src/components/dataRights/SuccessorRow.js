import { useDisclosure } from '../../hooks/useDisclosure';
import { SettingsRow } from '../common/SettingsRow';
import { LeaderPickerSheet } from '../groups/LeaderPickerSheet';

/** Shows who will lead `group`, and lets its leader choose. `successor` is a person, or undefined for the default. */
export const SuccessorRow = ({ group, successor, onChange }) => {
    const sheet = useDisclosure();
    return (
        <>
            <SettingsRow
                icon="people-outline"
                title={group.name}
                description={`Passes to ${successor?.displayName ?? 'its longest-serving member'}`}
                onPress={sheet.open}
            />
            <LeaderPickerSheet groupId={group.id} isOpen={sheet.isOpen} onClose={sheet.close} onSelect={onChange} />
        </>
    );
};
