import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { BondInvitePanel } from '../../components/groups/BondInvitePanel';
import { GroupLinkCard } from '../../components/groups/GroupLinkCard';
import { InviteTabs } from '../../components/invites/InviteTabs';
import { useGroup } from '../../hooks/groups/useGroup';
import { useHasBonds } from '../../hooks/invites/useHasBonds';

export const GroupInviteScreen = ({ route }) => {
    const groupQuery = useGroup(route.params.groupId);
    const hasBonds = useHasBonds();
    return (
        <Screen title="Invite people">
            <QueryView query={groupQuery}>
                {(group) => (
                    <InviteTabs
                        targetKind="group"
                        targetId={group.id}
                        title={group.name}
                        peopleLabel="Bonds"
                        peoplePanel={<BondInvitePanel groupId={group.id} />}
                        hasPeople={hasBonds}
                        extraLinkCard={<GroupLinkCard group={group} />}
                    />
                )}
            </QueryView>
        </Screen>
    );
};
