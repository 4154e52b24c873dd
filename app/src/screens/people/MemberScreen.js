import { isolateRightToLeft } from '@sevenish/core/common/text';
import { Avatar } from '../../components/common/Avatar';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { FreeTimesSection } from '../../components/people/FreeTimesSection';
import { HobbiesSection } from '../../components/people/HobbiesSection';
import { MemberBondPanel } from '../../components/people/MemberBondPanel';
import { MemberMenu } from '../../components/people/MemberMenu';
import { OwnProfile } from '../../components/people/OwnProfile';
import { HERO_AVATAR_SIZE, ProfileHero } from '../../components/people/ProfileHero';
import { useMe } from '../../contexts/MeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { peopleQueries } from '../../services/peopleService';

const listFacts = ({ cityLabel, distanceLabel, age, bond }) => [
    distanceLabel && { icon: 'location-outline', text: `${isolateRightToLeft(cityLabel)} · ${distanceLabel}` },
    age && { icon: 'person-outline', text: `Age ${age}` },
    bond?.status === 'accepted' && { icon: 'people-outline', text: 'Bonded', color: 'brandText' },
];

export const MemberScreen = ({ route }) => {
    const { userId } = route.params;
    const isOwnProfile = useMe().id === userId;
    const memberQuery = useApiQuery(peopleQueries.member(userId), { enabled: !isOwnProfile });
    const menu = useDisclosure();
    const menuAction = { icon: 'ellipsis-vertical', label: 'More options', onPress: menu.open };

    const renderMember = (member) => (
        <ScrollContent key={member.id} isFlush>
            <ProfileHero
                hobbyName={[...member.sharedHobbies, ...member.otherHobbies][0].name}
                avatar={<Avatar person={member} size={HERO_AVATAR_SIZE} />}
                displayName={member.displayName}
                facts={listFacts(member)}
                bio={member.bio}
            >
                <MemberBondPanel member={member} />
            </ProfileHero>
            <HobbiesSection title="You both like" hobbies={member.sharedHobbies} />
            <FreeTimesSection title="You're both free" freeTimes={member.sharedFreeTimes} />
            <HobbiesSection
                title={member.sharedHobbies.length > 0 ? 'Also into' : 'Hobbies'}
                hobbies={member.otherHobbies}
            />
        </ScrollContent>
    );

    return (
        <Screen title="Profile" actions={memberQuery.data ? [menuAction] : []}>
            {isOwnProfile ? <OwnProfile /> : <QueryView query={memberQuery}>{renderMember}</QueryView>}
            {memberQuery.data ? (
                <MemberMenu member={memberQuery.data} isOpen={menu.isOpen} onClose={menu.close} />
            ) : null}
        </Screen>
    );
};
