import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSearchableList } from '../../../hooks/useSearchableList';
import { businessQueries, fetchAllCustomers } from '../../../services/businessService';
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
 * With `selectedIds` the rows are checkboxes, and a button calls `onSelectAll(people)` with every match, or `onClear`.
 */
export const CustomerPickerSheet = ({
    groupId,
    includesTeam = false,
    selectedIds,
    onSelect,
    onSelectAll,
    onClear,
    ...sheetProps
}) => {
    const { query, isSearching, searchProps } = useSearchableList((text) => businessQueries.customers(groupId, text), {
        enabled: sheetProps.isOpen,
    });
    const members = query.data?.items.filter((member) => includesTeam || member.role === 'customer') ?? [];
    const people = members.map((member) => member.person);
    const areAllSelected = people.length > 0 && people.every((person) => selectedIds?.includes(person.id));
    const fullSelection = useApiMutation(() => fetchAllCustomers(groupId, searchProps.value), {
        onSuccess: onSelectAll,
    });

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
                label={areAllSelected ? 'Clear' : 'Choose all'}
                variant="outlined"
                disabled={people.length === 0}
                isBusy={fullSelection.isPending}
                onPress={areAllSelected ? onClear : () => fullSelection.mutate()}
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
