import { useDisclosure } from '../../hooks/useDisclosure';
import { useSearchableList } from '../../hooks/useSearchableList';
import { groupQueries } from '../../services/groupService';
import { PersonRow } from '../common/PersonRow';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';

/** Shows who will lead `group`, and lets its leader choose. `successor` is a person, or undefined for the default. */
export const SuccessorRow = ({ group, successor, onChange }) => {
    const sheet = useDisclosure();
    const getMembersRequest = (searchQuery) => groupQueries.members(group.id, { query: searchQuery });
    const { query, searchProps } = useSearchableList(getMembersRequest, { enabled: sheet.isOpen });

    const choosePerson = (person) => {
        onChange(person);
        sheet.close();
    };

    const renderCandidates = ({ items }) =>
        items
            .filter(({ role }) => role !== 'leader')
            .map(({ person }) => <PersonRow key={person.id} person={person} onPress={() => choosePerson(person)} />);

    return (
        <>
            <SettingsRow
                icon="people-outline"
                title={group.name}
                description={`Passes to ${successor?.displayName ?? 'its longest-serving member'}`}
                onPress={sheet.open}
            />
            <Sheet title="Choose the next leader" isOpen={sheet.isOpen} onClose={sheet.close}>
                <SearchField label="Search members" {...searchProps} />
                <QueryView query={query}>{renderCandidates}</QueryView>
                <ShowMoreButton query={query} />
            </Sheet>
        </>
    );
};
