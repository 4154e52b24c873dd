import { useSearchableList } from '../../../hooks/useSearchableList';
import { businessQueries } from '../../../services/businessService';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { PersonCheckbox } from '../../common/PersonCheckbox';
import { PersonRow } from '../../common/PersonRow';
import { QueryView } from '../../common/QueryView';
import { Row } from '../../common/Row';
import { SearchField } from '../../common/SearchField';
import { Sheet } from '../../common/Sheet';
import { ShowMoreButton } from '../../common/ShowMoreButton';

/**
 * Lists a group's customers, or with `includesTeam` all its members, and calls `onSelect(person)`.
 * With `selectedIds` the rows are checkboxes, and `onSelectAll(people)` adds a button for all that are listed.
 */
export const CustomerPickerSheet = ({
    groupId,
    includesTeam = false,
    selectedIds,
    onSelect,
    onSelectAll,
    ...sheetProps
}) => {
    const { query, isSearching, searchProps } = useSearchableList((text) => businessQueries.customers(groupId, text), {
        enabled: sheetProps.isOpen,
    });
    const members = query.data?.items.filter((member) => includesTeam || member.role === 'customer') ?? [];
    const people = members.map((member) => member.person);

    const renderPerson = (person) =>
        selectedIds ? (
            <PersonCheckbox
                key={person.id}
                person={person}
                isSelected={selectedIds.includes(person.id)}
                onPress={() => onSelect(person)}
            />
        ) : (
            <PersonRow key={person.id} person={person} avatarSize={40} onPress={() => onSelect(person)} />
        );

    const renderPeople = () => {
        if (people.length > 0 || query.hasNextPage) {
            return <Column gap={4}>{people.map(renderPerson)}</Column>;
        }
        const message = isSearching ? 'Nobody has that name.' : 'No customers yet. Invite them from the Customers tab.';
        return <Banner icon="people-outline" color="quiet" message={message} />;
    };

    const footer = (
        <Row gap={12}>
            <Button
                label={query.hasNextPage ? 'Choose all shown' : 'Choose all'}
                variant="outlined"
                disabled={people.length === 0}
                onPress={() => onSelectAll(people)}
            />
            <Button label="Done" fills onPress={sheetProps.onClose} />
        </Row>
    );

    return (
        <Sheet footer={selectedIds ? footer : null} {...sheetProps}>
            <SearchField label="Find a person" {...searchProps} />
            <QueryView query={query}>{renderPeople}</QueryView>
            <ShowMoreButton query={query} />
        </Sheet>
    );
};
