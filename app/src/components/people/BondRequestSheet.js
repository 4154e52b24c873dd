import { bondRequestSchema, MAX_BOND_NOTE_LENGTH } from '@sevenish/core/people/schemas';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PEOPLE_PATHS, sendBondRequest } from '../../services/peopleService';
import { showSuccessToast } from '../../utils/toasts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FormField } from '../common/FormField';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Slot } from '../common/Slot';
import { TextField } from '../common/TextField';

/** Sends `member` (memberSchema) a request with an optional note. The note is kept while the sheet is closed. */
export const BondRequestSheet = ({ member, isOpen, onClose }) => {
    const form = useSchemaForm(bondRequestSchema, { addresseeId: member.id, note: '' });
    const request = useApiMutation(sendBondRequest, {
        invalidates: PEOPLE_PATHS,
        onSuccess(bond) {
            showSuccessToast(
                bond.status === 'accepted' ? 'You both asked, so you now have a bond.' : 'Bond request sent.',
            );
            form.reset();
            onClose();
        },
    });
    const submitRequest = form.handleSubmit((values) => request.mutate(values));
    const [sharedHobby] = member.sharedHobbies;

    return (
        <Sheet
            title="Send bond request"
            isOpen={isOpen}
            onClose={onClose}
            footer={
                <Button label="Send request" icon="paper-plane" isBusy={request.isPending} onPress={submitRequest} />
            }
        >
            <Row gap={12}>
                <Avatar person={member} size={56} />
                <Column gap={0} fills>
                    <AppText variant="subtitle" numberOfLines={2}>
                        {member.displayName}
                    </AppText>
                    <AppText variant="small" color="quiet">
                        You can chat as soon as they accept.
                    </AppText>
                </Column>
            </Row>
            <FormField
                as={TextField}
                control={form.control}
                name="note"
                label="Note (optional)"
                placeholder={sharedHobby ? `Hi! ${sharedHobby.name} some time this week?` : 'Say hello'}
                counterLimit={MAX_BOND_NOTE_LENGTH}
                multiline
            />
            <Slot name="bondRequest.extras" member={member} getNote={() => form.getValues('note')} onClose={onClose} />
        </Sheet>
    );
};
