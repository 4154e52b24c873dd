import { hasPermission } from '@sevenish/core/groups/permissions';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { Tabs } from '../../components/common/Tabs';
import { MemberList } from '../../components/groups/MemberList';
import { MEMBER_TABS } from '../../components/groups/memberTabs';
import { GUTTER } from '../../constants/theme';
import { useGroup } from '../../hooks/groups/useGroup';
import { useSearch } from '../../hooks/useSearch';

const listTabs = (group) =>
    Object.entries(MEMBER_TABS).map(([value, { label }]) => ({
        value,
        label,
        count: value === 'requested' ? group.requestCount : 0,
    }));

export const GroupMembersScreen = ({ navigation, route }) => {
    const { groupId, tab } = route.params;
    const groupQuery = useGroup(groupId);
    const { searchQuery, searchProps } = useSearch();
    const canManage = hasPermission(groupQuery.data?.role, 'manageMembers');
    const status = canManage && Object.hasOwn(MEMBER_TABS, tab) ? tab : 'active';
    const isSearchable = status === 'active';

    return (
        <Screen title={canManage ? 'Manage members' : 'Members'}>
            <QueryView query={groupQuery}>
                {(group) => (
                    <>
                        {canManage ? (
                            <Tabs
                                tabs={listTabs(group)}
                                value={status}
                                onChange={(value) => navigation.setParams({ tab: value })}
                            />
                        ) : null}
                        {isSearchable ? (
                            <SearchField label="Search members" {...searchProps} style={styles.search} />
                        ) : null}
                        <MemberList
                            key={status}
                            group={group}
                            status={status}
                            searchQuery={isSearchable ? searchQuery : ''}
                        />
                    </>
                )}
            </QueryView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    search: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
