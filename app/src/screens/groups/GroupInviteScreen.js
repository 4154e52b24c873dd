import { hasPermission } from '@sevenish/core/groups/permissions';
import { NoPermissionState } from '../../components/common/NoPermissionState';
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

    const renderTabs = (group) => {
        if (!hasPermission(group.role, 'invite')) {
            return <NoPermissionState message="Only the group's organisers can invite people." />;
        }
        return (
            <InviteTabs
                targetKind="group"
                targetId={group.id}
                title={group.name}
                peopleLabel="Bonds"
                peoplePanel={<BondInvitePanel groupId={group.id} />}
                hasPeople={hasBonds}
                extraLinkCard={<GroupLinkCard group={group} />}
            />
        );
    };

    return (
        <Screen title="Invite people">
            <QueryView query={groupQuery}>{renderTabs}</QueryView>
        </Screen>
    );
};
