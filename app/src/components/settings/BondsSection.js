import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { peopleQueries } from '../../services/peopleService';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Section } from '../common/Section';
import { SettingsRow } from '../common/SettingsRow';
import { Touchable } from '../common/Touchable';

export const BondsSection = () => {
    const navigation = useNavigation();
    const openProfile = useOpenProfile();
    const bonds = useApiList(peopleQueries.bonds()).data?.items;
    const bondCount = useApiQuery(peopleQueries.bondCounts).data?.accepted;

    if (bonds?.length === 0) {
        return (
            <Section title="Bonds">
                <SettingsRow
                    icon="compass-outline"
                    title="Make your first bond"
                    description="Find people nearby who share a hobby."
                    onPress={() => navigation.navigate('Discover')}
                />
            </Section>
        );
    }
    return (
        <Section
            title={bondCount ? `Bonds (${bondCount})` : 'Bonds'}
            action={{ label: 'See all', onPress: () => navigation.navigate('BondRequests', { tab: 'accepted' }) }}
        >
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.people}
            >
                {bonds?.map(({ person }) => (
                    <Touchable
                        key={person.id}
                        aria-label={person.displayName}
                        onPress={() => openProfile(person.id)}
                        style={styles.person}
                    >
                        <Avatar person={person} size={56} />
                        <AppText variant="caption" numberOfLines={1}>
                            {person.displayName.split(' ')[0]}
                        </AppText>
                    </Touchable>
                ))}
            </ScrollView>
        </Section>
    );
};

const styles = StyleSheet.create({
    strip: { marginHorizontal: -GUTTER },
    people: { gap: 4, minHeight: 76, paddingHorizontal: 12 },
    person: { width: 64, alignItems: 'center', gap: 4 },
});
