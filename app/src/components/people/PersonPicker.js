import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList } from '../../hooks/useApiList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Banner } from '../common/Banner';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { PersonCheckbox } from '../common/PersonCheckbox';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { ShowMoreButton } from '../common/ShowMoreButton';

const MIN_PERSON_COUNT_FOR_SEARCH = 8;

/**
 * A field whose `value` is an array of user ids. It offers the `person` of each item in the list that
 * `getRequest(searchQuery)` names, except `excludedIds`. `noun` is what to call one of them.
 */
export const PersonPicker = ({ getRequest, noun, emptyMessage, value, onChange, excludedIds = [], ...frameProps }) => {
    // Null until the member types, so that the search field stays when the results get few.
    const [searchText, setSearchText] = useState(null);
    const searchQuery = useDebouncedValue(searchText ?? '');
    const peopleQuery = useApiList(getRequest(searchQuery), { placeholderData: keepPreviousData });
    const isSearchable = searchText !== null || peopleQuery.data?.items.length >= MIN_PERSON_COUNT_FOR_SEARCH;

    const toggleId = (userId) =>
        onChange(value.includes(userId) ? value.filter((id) => id !== userId) : [...value, userId]);

    const renderOptions = ({ items }) => {
        const people = items.map((item) => item.person).filter((person) => !excludedIds.includes(person.id));
        if (people.length === 0 && !peopleQuery.hasNextPage) {
            return (
                <Banner
                    icon="people-outline"
                    color="quiet"
                    message={searchQuery ? `No ${noun} has that name.` : emptyMessage}
                />
            );
        }
        return (
            <Column gap={0}>
                {people.map((person) => (
                    <PersonCheckbox
                        key={person.id}
                        person={person}
                        isSelected={value.includes(person.id)}
                        onPress={() => toggleId(person.id)}
                    />
                ))}
            </Column>
        );
    };

    return (
        <FieldFrame valueLabel={value.length > 0 ? `${value.length} chosen` : null} {...frameProps}>
            {isSearchable ? (
                <SearchField label={`Search ${noun}s`} value={searchText} onChange={setSearchText} />
            ) : null}
            <QueryView query={peopleQuery}>{renderOptions}</QueryView>
            <ShowMoreButton query={peopleQuery} label={`Show more ${noun}s`} />
        </FieldFrame>
    );
};
