import { useNavigation } from '@react-navigation/native';
import { getAge } from '@sevenish/core/accounts/age';
import { useMe } from '../../contexts/MeContext';
import { ProfilePhotoButton } from '../accounts/ProfilePhotoButton';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { FreeTimesSection } from './FreeTimesSection';
import { HobbiesSection } from './HobbiesSection';
import { HERO_AVATAR_SIZE, ProfileHero } from './ProfileHero';

/** The signed-in member's profile. `children` are further sections, shown after the main action. */
export const OwnProfile = ({ children }) => {
    const navigation = useNavigation();
    const me = useMe();
    const facts = [
        { icon: 'location-outline', text: me.cityLabel },
        me.showAge && { icon: 'person-outline', text: `Age ${getAge(me.birthDate, new Date())}` },
        !me.discoverable && { icon: 'eye-off-outline', text: 'Hidden from Discover' },
    ];
    return (
        <ScrollContent isFlush>
            <ProfileHero
                hobbyName={me.hobbies[0].name}
                avatar={<ProfilePhotoButton displayName={me.displayName} size={HERO_AVATAR_SIZE} />}
                displayName={me.displayName}
                facts={facts}
                bio={me.bio}
            >
                <Button label="Edit profile" icon="create-outline" onPress={() => navigation.navigate('EditProfile')} />
            </ProfileHero>
            {children}
            <HobbiesSection title="Hobbies" hobbies={me.hobbies} />
            <FreeTimesSection title="Usually free" freeTimes={me.freeTimes} />
        </ScrollContent>
    );
};
