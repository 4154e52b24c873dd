import { useNavigation } from '@react-navigation/native';
import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { canListMembers, hasPermission } from '@sevenish/core/groups/permissions';
import { Banner } from '../common/Banner';
import { PeopleStrip } from '../common/PeopleStrip';
import { Section } from '../common/Section';
import { HiddenMembersNote } from './HiddenMembersNote';

export const GroupMembersSection = ({ group }) => {
    const navigation = useNavigation();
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

    if (!group.role && isOnlyForMinors(group)) {
        return (
            <Section title="Members">
                <HiddenMembersNote group={group} />
            </Section>
        );
    }

    const action = {
        label: hasPermission(group.role, 'manageMembers') ? 'Manage members' : 'See all',
        onPress: () => navigation.navigate('GroupMembers', { groupId: group.id }),
    };
    return (
        <Section title="Members" action={action}>
            <PeopleStrip people={group.previewMembers} />
            <HiddenMembersNote group={group} />
        </Section>
    );
};
