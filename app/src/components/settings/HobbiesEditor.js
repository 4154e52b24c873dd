import { useDisclosure } from '../../hooks/useDisclosure';
import { HobbiesField } from '../accounts/HobbiesField';
import { HobbyLevelsField } from '../accounts/HobbyLevelsField';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** A field that sets the levels of the member's hobbies, with a sheet for adding and removing hobbies. */
export const HobbiesEditor = (fieldProps) => {
    const sheet = useDisclosure();
    return (
        <>
            <HobbyLevelsField {...fieldProps} />
            <Button label="Add or remove hobbies" icon="add" variant="tinted" onPress={sheet.open} />
            <Sheet
                title="Hobbies"
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                footer={<Button label="Done" onPress={sheet.close} />}
            >
                <HobbiesField {...fieldProps} />
            </Sheet>
        </>
    );
};
