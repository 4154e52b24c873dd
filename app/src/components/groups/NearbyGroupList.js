import { useNavigation } from '@react-navigation/native';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@sevenish/core/common/schemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useApiList } from '../../hooks/useApiList';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStoredState } from '../../hooks/useStoredState';
import { groupQueries } from '../../services/groupService';
import { Chip } from '../common/Chip';
import { ChipsField } from '../common/ChipsField';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { GroupCard } from './GroupCard';

const RADIUS_OPTIONS = [2, 5, 10, DEFAULT_RADIUS_KM, 50, 100, MAX_RADIUS_KM].map((value) => ({
    value,
    label: `${value} km`,
}));

export const NearbyGroupList = ({ searchQuery }) => {
    const navigation = useNavigation();
    const radiusSheet = useDisclosure();
    const [radiusKm, setRadiusKm, isRadiusLoaded] = useStoredState('groupRadiusKm', DEFAULT_RADIUS_KM);
    const [onlyMyHobbies, setOnlyMyHobbies] = useState(false);
    const query = useApiList(groupQueries.nearby({ query: searchQuery, radiusKm, onlyMyHobbies }), {
        enabled: isRadiusLoaded,
        placeholderData: keepPreviousData,
    });

    const selectRadius = (value) => {
        setRadiusKm(value);
        radiusSheet.close();
    };

    return (
        <>
            <Row wraps style={styles.filters}>
                <Chip role="button" icon="locate-outline" label={`Within ${radiusKm} km`} onPress={radiusSheet.open} />
                <Chip
                    icon="heart-outline"
                    label="My hobbies"
                    isSelected={onlyMyHobbies}
                    onPress={() => setOnlyMyHobbies(!onlyMyHobbies)}
                />
            </Row>
            <QueryList
                query={query}
                hasFloatingButton
                renderItem={(group) => <GroupCard group={group} />}
                empty={
                    <EmptyState
                        icon="compass-outline"
                        title={searchQuery || onlyMyHobbies ? 'No nearby groups match' : 'No groups to join nearby yet'}
                        message="Widen your radius, or be the one who starts it."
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
    filters: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});
