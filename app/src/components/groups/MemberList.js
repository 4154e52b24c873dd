import { canRemoveMember, hasPermission } from '@sevenish/core/groups/permissions';
import { keepPreviousData } from '@tanstack/react-query';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useMemberMenuActions } from '../../hooks/groups/useMemberMenuActions';
import { useApiList } from '../../hooks/useApiList';
import { useSelectedItem } from '../../hooks/useSelectedItem';
import { groupQueries, manageMember } from '../../services/groupService';
import { ActionSheet } from '../common/ActionSheet';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { MemberCard } from './MemberCard';
import { MEMBER_TABS } from './memberTabs';

/** The people of `group` with one `status` of MEMBER_TABS, with the actions that the viewer's role allows. */
export const MemberList = ({ group, status, searchQuery }) => {
    const { sinceLabel, buttons, empty } = MEMBER_TABS[status];
    const query = useApiList(groupQueries.members(group.id, { status, query: searchQuery }), {
        placeholderData: keepPreviousData,
    });
    const management = useGroupMutation(manageMember);
    const selection = useSelectedItem();
    const menuActions = useMemberMenuActions(group, selection.item);

    const listButtons = (userId) =>
        buttons
            .filter(({ permission }) => hasPermission(group.role, permission))
            .map(({ action, permission, ...buttonProps }) => ({
                ...buttonProps,
                isBusy:
                    management.isPending &&
                    management.variables.userId === userId &&
                    management.variables.action === action,
                onPress: () => management.mutate({ groupId: group.id, userId, action }),
            }));

    const renderMember = (member) => {
        const hasMenu = ['active', 'requested'].includes(status) && canRemoveMember(group.role, member.role);
        return (
            <MemberCard
                group={group}
                member={member}
                sinceLabel={sinceLabel}
                buttons={listButtons(member.person.id)}
                onOpenMenu={hasMenu ? () => selection.select(member) : null}
            />
        );
    };

    return (
        <>
            <QueryList
                query={query}
                keyExtractor={(member) => member.person.id}
                renderItem={renderMember}
                empty={
                    searchQuery ? (
                        <EmptyState
                            icon="search-outline"
                            title="Nobody by that name"
                            message="Check the spelling, or try part of it."
                        />
                    ) : (
                        <EmptyState {...empty} />
                    )
                }
            />
            <ActionSheet
                title={selection.item?.person.displayName}
                actions={menuActions}
                isOpen={selection.isOpen}
                onClose={selection.close}
            />
        </>
    );
};
