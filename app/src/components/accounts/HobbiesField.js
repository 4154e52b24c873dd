import { MAX_HOBBY_COUNT } from '@sevenish/core/accounts/schemas';
import { foldText } from '@sevenish/core/common/text';
import { describeHobby, searchCatalog } from '@sevenish/core/hobbies/catalog';
import { HOBBY_FAMILIES } from '@sevenish/core/hobbies/families';
import { MAX_HOBBY_NAME_LENGTH } from '@sevenish/core/hobbies/schemas';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { PillTabs } from '../common/PillTabs';
import { SearchField } from '../common/SearchField';
import { HobbyTile } from './HobbyTile';

const MAX_MATCH_COUNT = 12;

const POPULAR_HOBBY_NAMES = [
    'Tennis',
    'Football',
    'Running',
    'Chess',
    'Hiking',
    'Photography',
    'Swimming',
    'Guitar',
    'Cooking',
    'Padel',
    'Board games',
    'Book club',
];

const FAMILY_TABS = [
    { value: 'popular', label: 'Popular', hobbyNames: POPULAR_HOBBY_NAMES },
    ...HOBBY_FAMILIES.map(({ category, label, iconsByHobby }) => ({
        value: category,
        label,
        hobbyNames: Object.keys(iconsByHobby),
    })),
];

/** Picks a member's hobbies by family, by search or by typing a new one. `value` is an array of `{ name, level }`. */
export const HobbiesField = ({ value, onChange, error }) => {
    const [searchText, setSearchText] = useState('');
    const [family, setFamily] = useState(FAMILY_TABS[0].value);

    const typedName = describeHobby(searchText).name;
    const shownNames = typedName
        ? searchCatalog(searchText)
              .slice(0, MAX_MATCH_COUNT)
              .map((hobby) => hobby.name)
        : FAMILY_TABS.find((tab) => tab.value === family).hobbyNames;

    const isSelected = (name) => value.some((hobby) => foldText(hobby.name) === foldText(name));
    const removeHobby = (name) => onChange(value.filter((hobby) => hobby.name !== name));
    const addHobby = (name) => {
        if (name && !isSelected(name)) {
            onChange([...value, { name, level: null }]);
        }
        setSearchText('');
    };

    const renderSelectedChip = ({ name }) => (
        <Chip
            key={name}
            role="button"
            label={name}
            aria-label={`Remove ${name}`}
            icon="close"
            isSelected
            onPress={() => removeHobby(name)}
        />
    );

    return (
        <Column gap={12}>
            <FieldFrame label="Your hobbies" valueLabel={`${value.length} of ${MAX_HOBBY_COUNT}`} error={error}>
                {/* One scrolling line, newest first, so that picking a hobby never moves the tiles below. */}
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.fullWidth}
                    contentContainerStyle={styles.selection}
                >
                    {[...value].reverse().map(renderSelectedChip)}
                    {value.length === 0 ? (
                        <AppText variant="small" color="quiet">
                            None yet. Tap a few below.
                        </AppText>
                    ) : null}
                </ScrollView>
            </FieldFrame>
            <SearchField
                label="Search or type a hobby"
                value={searchText}
                onChange={setSearchText}
                maxLength={MAX_HOBBY_NAME_LENGTH}
            />
            {typedName ? null : (
                <View style={[styles.fullWidth, styles.families]}>
                    <PillTabs tabs={FAMILY_TABS} value={family} onChange={setFamily} />
                </View>
            )}
            <View style={styles.grid}>
                {shownNames.map((name) => (
                    <View key={name} style={styles.cell}>
                        <HobbyTile
                            hobbyName={name}
                            isSelected={isSelected(name)}
                            onPress={() => (isSelected(name) ? removeHobby(name) : addHobby(name))}
                        />
                    </View>
                ))}
            </View>
            {typedName && !shownNames.includes(typedName) ? (
                <Button label={`Add “${typedName}”`} icon="add" variant="tinted" onPress={() => addHobby(typedName)} />
            ) : null}
        </Column>
    );
};

const styles = StyleSheet.create({
    fullWidth: { marginHorizontal: -GUTTER },
    selection: { alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: GUTTER },
    families: { marginTop: -8 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
    cell: { width: '33.3%', padding: 4 },
});
