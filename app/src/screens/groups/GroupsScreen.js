import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet';
import { FloatingButton } from '../../components/common/FloatingButton';
import { SearchField } from '../../components/common/SearchField';
import { Tabs } from '../../components/common/Tabs';
import { NearbyGroupList } from '../../components/groups/NearbyGroupList';
import { OwnGroupList } from '../../components/groups/OwnGroupList';
import { InviteCodeSheet } from '../../components/invites/InviteCodeSheet';
import { TabScreen } from '../../components/notices/TabScreen';
import { GUTTER } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSearch } from '../../hooks/useSearch';

const TABS = [
    { value: 'own', label: 'My groups' },
    { value: 'nearby', label: 'Nearby groups' },
];

export const GroupsScreen = ({ navigation, route }) => {
    const tab = route.params?.tab === 'nearby' ? 'nearby' : 'own';
    const { searchQuery, searchProps } = useSearch();
    const createSheet = useDisclosure();
    const codeSheet = useDisclosure();
    const selectTab = (value) => navigation.setParams({ tab: value });

    const createActions = [
        {
            icon: 'people-outline',
            title: 'New group',
            description: 'Lead a club around your hobby',
            onPress: () => navigation.navigate('CreateGroup'),
        },
        {
            icon: 'calendar-outline',
            title: 'New event',
            description: 'A gathering, a team match or a tournament',
            onPress: () => navigation.navigate('CreateEvent'),
        },
    ];

    return (
        <TabScreen
            title="Groups"
            leadingActions={[{ icon: 'ticket-outline', label: 'Have a code?', onPress: codeSheet.open }]}
        >
            <Tabs tabs={TABS} value={tab} onChange={selectTab} />
            <SearchField
                label="Search groups"
                placeholder="Search by name, hobby or area"
                {...searchProps}
                style={styles.search}
            />
            {tab === 'own' ? (
                <OwnGroupList searchQuery={searchQuery} onShowNearby={() => selectTab('nearby')} />
            ) : (
                <NearbyGroupList searchQuery={searchQuery} />
            )}
            <FloatingButton label="Create" onPress={createSheet.open} />
            <ActionSheet
                title="Create"
                actions={createActions}
                isOpen={createSheet.isOpen}
                onClose={createSheet.close}
            />
            <InviteCodeSheet
                isOpen={codeSheet.isOpen}
                onClose={codeSheet.close}
                onSubmit={(code) => navigation.navigate('Invite', { code })}
            />
        </TabScreen>
    );
};

const styles = StyleSheet.create({
    search: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
