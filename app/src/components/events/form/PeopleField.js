import { formatCount } from '@sevenish/core/common/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { SettingsRow } from '../../common/SettingsRow';
import { Sheet } from '../../common/Sheet';
import { EventPeoplePicker } from '../EventPeoplePicker';

/** A row that opens a sheet for picking people. `value` is an array of user ids. */
export const PeopleField = ({ icon, title, description, groupId, isGroupOnly, value, onChange, error }) => {
    const sheet = useDisclosure();
    return (
        <FieldFrame error={error}>
            <SettingsRow
                icon={icon}
                title={title}
                description={value.length > 0 ? `${formatCount(value.length, 'person', 'people')} chosen` : description}
                onPress={sheet.open}
            />
            <Sheet
                title={title}
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                footer={<Button label="Done" onPress={sheet.close} />}
            >
                <EventPeoplePicker groupId={groupId} isGroupOnly={isGroupOnly} value={value} onChange={onChange} />
            </Sheet>
        </FieldFrame>
    );
};
