import { useNavigation } from '@react-navigation/native';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@sevenish/core/common/schemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useApiList } from '../../hooks/useApiList';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStoredState } from '../../hooks/useStoredState';
import { groupQueries } from '../../services/groupService';
import { Chip } from '../common/Chip';
import { ChipsField } from '../common/ChipsField';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { Sheet } from '../common/Sheet';
import { GroupCard } from './GroupCard';

const RADIUS_OPTIONS = [2, 5, 10, DEFAULT_RADIUS_KM, 50, 100, MAX_RADIUS_KM].map((value) => ({
    value,
    label: `${value} km`,
}));

export const NearbyGroupList = ({ searchQuery }) => {
    const navigation = useNavigation();
    const { isMinor } = useMe();
    const radiusSheet = useDisclosure();
    const [radiusKm, setRadiusKm, isRadiusLoaded] = useStoredState('groupRadiusKm', DEFAULT_RADIUS_KM);
    const [onlyMyHobbies, setOnlyMyHobbies] = useState(false);
    // Most groups are for adults, so an under-18 starts with those that admit them.
    const [onlyMyAge, setOnlyMyAge] = useState(isMinor);
    const query = useApiList(groupQueries.nearby({ query: searchQuery, radiusKm, onlyMyHobbies, onlyMyAge }), {
        enabled: isRadiusLoaded,
        placeholderData: keepPreviousData,
    });

    const selectRadius = (value) => {
        setRadiusKm(value);
        radiusSheet.close();
    };

    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.filterBar}
                contentContainerStyle={styles.filters}
            >
                <Chip role="button" icon="locate-outline" label={`Within ${radiusKm} km`} onPress={radiusSheet.open} />
                {isMinor ? (
                    <Chip label="My age" isSelected={onlyMyAge} onPress={() => setOnlyMyAge(!onlyMyAge)} />
                ) : null}
                <Chip label="My hobbies" isSelected={onlyMyHobbies} onPress={() => setOnlyMyHobbies(!onlyMyHobbies)} />
            </ScrollView>
            <QueryList
                query={query}
                hasFloatingButton
                renderItem={(group) => <GroupCard group={group} />}
                empty={
                    <EmptyState
                        icon="compass-outline"
                        title={searchQuery || onlyMyHobbies ? 'No new groups match' : 'No groups to join nearby yet'}
                        message="Widen your radius, or start your own."
                        action={{
                            label: 'Start a group',
                            icon: 'add',
                            onPress: () => navigation.navigate('CreateGroup'),
                        }}
                    />
                }
            />
            <Sheet title="How far would you go?" isOpen={radiusSheet.isOpen} onClose={radiusSheet.close}>
                <ChipsField label="Radius" options={RADIUS_OPTIONS} value={radiusKm} onChange={selectRadius} />
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({
    filterBar: { flexGrow: 0, flexShrink: 0 },
    filters: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
