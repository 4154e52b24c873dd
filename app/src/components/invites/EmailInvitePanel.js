import { INVITE_LIFETIME_DAYS } from '@sevenish/core/invites/codes';
import { parseEmailAddresses } from '@sevenish/core/invites/emailAddresses';
import { formatInvitesSent } from '@sevenish/core/invites/inviteText';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../hooks/useApiMutation';
import { inviteByEmail } from '../../services/inviteService';
import { showSuccessToast } from '../../utils/toasts';
import { FormField } from '../common/FormField';
import { Row } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { Tag } from '../common/Tag';
import { TextField } from '../common/TextField';
import { InviteOptionCard } from './InviteOptionCard';
import { SendInvitesFooter } from './SendInvitesFooter';

export const EmailInvitePanel = ({ target, form }) => {
    const { addresses } = parseEmailAddresses(useWatch({ control: form.control, name: 'addresses' }));
    const invitation = useApiMutation((values) => inviteByEmail(target, values.addresses), {
        onSuccess: ({ invitedCount }) => {
            showSuccessToast(formatInvitesSent(invitedCount));
            form.reset();
        },
    });
    return (
        <>
            <ScrollContent>
                <InviteOptionCard
                    icon="mail"
                    title="Bring people from outside"
                    description={`Each gets their own code, good for ${INVITE_LIFETIME_DAYS} days.`}
                >
                    <FormField
                        as={TextField}
                        control={form.control}
                        name="addresses"
                        label="E-mail addresses"
                        placeholder="One or more addresses"
                        hint="Paste a list from a mail or a spreadsheet. Names are skipped."
                        multiline
                        inputMode="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                    />
                    {addresses.length > 0 ? (
                        <Row wraps gap={4}>
                            {addresses.map((address) => (
                                <Tag key={address} label={address} icon="checkmark" color="good" />
                            ))}
                        </Row>
                    ) : null}
                </InviteOptionCard>
            </ScrollContent>
            <SendInvitesFooter
                count={addresses.length}
                isBusy={invitation.isPending}
                onPress={form.handleSubmit((values) => invitation.mutate(values))}
            />
        </>
    );
};
