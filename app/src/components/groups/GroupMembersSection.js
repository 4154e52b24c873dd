import { useNavigation } from '@react-navigation/native';
import { canListMembers, hasPermission } from '@sevenish/core/groups/permissions';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { HiddenMembersNote } from './HiddenMembersNote';

const FACE_SIZE = 52;

export const GroupMembersSection = ({ group }) => {
    const navigation = useNavigation();
    const openProfile = useOpenProfile();
    if (!canListMembers(group)) {
        return (
            <Section title="Members">
                <Banner
                    icon="lock-closed-outline"
                    color="quiet"
                    message="Only members can see who is in this group, its chat and its own events."
                />
            </Section>
        );
    }

    const action = {
        label: hasPermission(group.role, 'manageMembers') ? 'Manage members' : 'See all',
        onPress: () => navigation.navigate('GroupMembers', { groupId: group.id }),
    };
    return (
        <Section title="Members" action={action}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.strip}
                style={styles.scroller}
            >
                {group.previewMembers.map((person) => (
                    <Touchable
                        key={person.id}
                        aria-label={person.displayName}
                        onPress={() => openProfile(person.id)}
                        style={styles.member}
                    >
                        <Avatar person={person} size={FACE_SIZE} />
                        <AppText variant="caption" numberOfLines={1}>
                            {person.displayName.split(' ')[0]}
                        </AppText>
                    </Touchable>
                ))}
            </ScrollView>
            <HiddenMembersNote group={group} />
        </Section>
    );
};

const styles = StyleSheet.create({
    scroller: { marginHorizontal: -GUTTER },
    strip: { gap: 8, paddingHorizontal: GUTTER },
    member: { alignItems: 'center', gap: 4, width: FACE_SIZE + 8 },
});
