import { useNavigation } from '@react-navigation/native';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@sevenish/core/common/schemas';
import { useMe } from '../../contexts/MeContext';
import { countCriteria, EMPTY_CRITERIA } from '../../hooks/people/useDiscoverFilters';
import { EmptyState } from '../common/EmptyState';

const WIDER_RADII_KM = [10, DEFAULT_RADIUS_KM, 50, 100, MAX_RADIUS_KM];

export const DiscoverEmptyState = ({ filters, onChange }) => {
    const navigation = useNavigation();
    const { isMinor } = useMe();
    const widerRadiusKm = WIDER_RADII_KM.find((radiusKm) => radiusKm > filters.radiusKm);

    if (countCriteria(filters) > 0) {
        return (
            <EmptyState
                icon="options-outline"
                title="No one matches these filters."
                message={`There may be others within ${filters.radiusKm} km who share a hobby with you.`}
                action={{ label: 'Clear filters', onPress: () => onChange({ ...filters, ...EMPTY_CRITERIA }) }}
            />
        );
    }
    const action = widerRadiusKm
        ? {
              label: `Widen to ${widerRadiusKm} km`,
              icon: 'expand-outline',
              onPress: () => onChange({ ...filters, radiusKm: widerRadiusKm }),
          }
        : { label: 'Add more hobbies', icon: 'add', onPress: () => navigation.navigate('EditProfile') };
    return (
        <EmptyState
            icon="compass-outline"
            title={widerRadiusKm ? 'No one nearby yet — widen your radius.' : 'No one nearby yet.'}
            message={`${isMinor ? 'No other under-18' : 'Nobody'} within ${filters.radiusKm} km shares a hobby with you so far.`}
            action={action}
        />
    );
};
