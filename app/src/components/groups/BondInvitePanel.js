import { useNavigation } from '@react-navigation/native';
import { formatInvitesSent } from '@sevenish/core/invites/inviteText';
import { useState } from 'react';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { groupQueries, inviteBonds } from '../../services/groupService';
import { showSuccessToast } from '../../utils/toasts';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import { SendInvitesFooter } from '../invites/SendInvitesFooter';
import { BondPicker } from '../people/BondPicker';

// The first page covers most groups. The server skips any other member who is picked.
const MEMBER_PAGE = { limit: 100 };

export const BondInvitePanel = ({ groupId }) => {
    const navigation = useNavigation();
    const [userIds, setUserIds] = useState([]);
    const membersQuery = useApiQuery(groupQueries.members(groupId, MEMBER_PAGE));
    const invitation = useGroupMutation(() => inviteBonds(groupId, userIds), {
        onSuccess: ({ invitedCount }) => {
            showSuccessToast(formatInvitesSent(invitedCount));
            navigation.goBack();
        },
    });
    return (
        <QueryView query={membersQuery}>
            {({ items }) => (
                <>
                    <ScrollContent>
                        <BondPicker
                            label="Choose from your bonds"
                            value={userIds}
                            onChange={setUserIds}
                            excludedIds={items.map((member) => member.person.id)}
                        />
                    </ScrollContent>
                    <SendInvitesFooter
                        count={userIds.length}
                        disabled={userIds.length === 0}
                        isBusy={invitation.isPending}
                        onPress={() => invitation.mutate()}
                    />
                </>
            )}
        </QueryView>
    );
};
