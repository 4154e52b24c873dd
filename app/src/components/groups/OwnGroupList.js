import { keepPreviousData } from '@tanstack/react-query';
import { useApiList } from '../../hooks/useApiList';
import { groupQueries } from '../../services/groupService';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { GroupCard } from './GroupCard';

export const OwnGroupList = ({ searchQuery, onShowNearby }) => {
    const query = useApiList(groupQueries.own(searchQuery), { placeholderData: keepPreviousData });
    return (
        <QueryList
            query={query}
            hasFloatingButton
            renderItem={(group) => <GroupCard group={group} />}
            empty={
                <EmptyState
                    icon="people-outline"
                    title={searchQuery ? 'None of your groups match' : "You're not in a group yet"}
                    message="Join one near you, or start your own."
                    action={{ label: 'See nearby groups', icon: 'compass-outline', onPress: onShowNearby }}
                />
            }
        />
    );
};
