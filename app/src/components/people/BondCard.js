import { useNavigation } from '@react-navigation/native';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PersonRow } from '../common/PersonRow';

export const BondCard = ({ bond: { person, sharedHobbies, threadId } }) => {
    const navigation = useNavigation();
    return (
        <Card>
            <PersonRow person={person} avatarSize={48} subtitle={sharedHobbies.map((hobby) => hobby.name).join(' · ')}>
                <IconButton
                    icon="chatbubble"
                    label={`Message ${person.displayName}`}
                    variant="tinted"
                    onPress={() => navigation.navigate('Thread', { threadId })}
                />
            </PersonRow>
        </Card>
    );
};
