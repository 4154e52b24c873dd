import { useSearchableList } from '../../hooks/useSearchableList';
import { groupQueries } from '../../services/groupService';
import { Banner } from '../common/Banner';
import { PersonRow } from '../common/PersonRow';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';

/** Offers the members who could lead the group next, and calls `onSelect(person)`. */
export const LeaderPickerSheet = ({ groupId, isOpen, onClose, onSelect }) => {
    const getMembersRequest = (searchQuery) => groupQueries.members(groupId, { query: searchQuery });
    const { query, searchProps } = useSearchableList(getMembersRequest, { enabled: isOpen });

    const selectPerson = (person) => {
        onClose();
        onSelect(person);
    };

    const renderCandidates = ({ items }) => {
        const candidates = items.filter(({ role }) => role !== 'leader');
        if (candidates.length === 0) {
            return <Banner icon="people-outline" color="quiet" message="No other member matches." />;
        }
        return candidates.map(({ person }) => (
            <PersonRow key={person.id} person={person} onPress={() => selectPerson(person)} />
        ));
    };

    return (
        <Sheet title="Choose the next leader" isOpen={isOpen} onClose={onClose}>
            <SearchField label="Search members" {...searchProps} />
            <QueryView query={query}>{renderCandidates}</QueryView>
            <ShowMoreButton query={query} />
        </Sheet>
    );
};
