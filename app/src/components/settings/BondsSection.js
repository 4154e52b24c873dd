import { useNavigation } from '@react-navigation/native';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { peopleQueries } from '../../services/peopleService';
import { PeopleStrip } from '../common/PeopleStrip';
import { Section } from '../common/Section';
import { SettingsRow } from '../common/SettingsRow';
import { SettingsSection } from './SettingsSection';

export const BondsSection = () => {
    const navigation = useNavigation();
    const people = useApiList(peopleQueries.bonds()).data?.items.map((bond) => bond.person);
    const bondCount = useApiQuery(peopleQueries.bondCounts).data?.accepted;

    if (people?.length === 0) {
        return (
            <SettingsSection title="Bonds">
                <SettingsRow
                    icon="compass-outline"
                    title="Make your first bond"
                    description="Find people nearby who share a hobby"
                    onPress={() => navigation.navigate('Discover')}
                />
            </SettingsSection>
        );
    }
    return (
        <Section
            title={bondCount ? `Bonds (${bondCount})` : 'Bonds'}
            action={{ label: 'See all', onPress: () => navigation.navigate('BondRequests', { tab: 'accepted' }) }}
        >
            {people ? <PeopleStrip people={people} /> : null}
        </Section>
    );
};
