import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../hooks/useApiList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { peopleQueries } from '../../services/peopleService';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';

const MIN_BOND_COUNT_FOR_SEARCH = 8;

/** A field that picks among the member's bonds. `value` is an array of user ids; `excludedIds` are not offered. */
export const BondPicker = ({ label, value, onChange, excludedIds = [], error, hint }) => {
    const [searchText, setSearchText] = useState(null);
    const searchQuery = useDebouncedValue(searchText ?? '');
    const bondsQuery = useApiList(peopleQueries.bonds(searchQuery), { placeholderData: keepPreviousData });
    const isSearchable = searchText !== null || bondsQuery.data?.items.length >= MIN_BOND_COUNT_FOR_SEARCH;

    const renderOption = ({ person }) => {
        const isSelected = value.includes(person.id);
        return (
            <Touchable
                key={person.id}
                role="checkbox"
                aria-label={person.displayName}
                aria-checked={isSelected}
                onPress={() => onChange(isSelected ? value.filter((id) => id !== person.id) : [...value, person.id])}
                style={styles.option}
            >
                <Avatar person={person} size={40} />
                <AppText isBold numberOfLines={1} style={styles.name}>
                    {person.displayName}
                </AppText>
                <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    color={isSelected ? 'brand' : 'quiet'}
                />
            </Touchable>
        );
    };

    const renderOptions = ({ items }) => {
        const bonds = items.filter((bond) => !excludedIds.includes(bond.person.id));
        if (bonds.length > 0 || bondsQuery.hasNextPage) {
            return <Column gap={0}>{bonds.map(renderOption)}</Column>;
        }
        const message = searchQuery ? 'No bond has that name.' : 'No bonds to choose from. Find people in Discover.';
        return <Banner icon="people-outline" color="quiet" message={message} />;
    };

    return (
        <FieldFrame
            label={label}
            valueLabel={value.length > 0 ? `${value.length} chosen` : null}
            error={error}
            hint={hint}
        >
            {isSearchable ? (
                <SearchField label="Search your bonds" value={searchText} onChange={setSearchText} />
            ) : null}
            <QueryView query={bondsQuery}>{renderOptions}</QueryView>
            {bondsQuery.hasNextPage ? (
                <Button
                    label="Show more bonds"
                    variant="plain"
                    isBusy={bondsQuery.isFetchingNextPage}
                    onPress={() => bondsQuery.fetchNextPage()}
                />
            ) : null}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
    name: { flex: 1, textAlign: 'left' },
});
