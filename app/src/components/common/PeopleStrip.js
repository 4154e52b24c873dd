import { getFirstName } from '@sevenish/core/accounts/names';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

const AVATAR_SIZE = 52;

/** A scrolling row of faces and first names that open profiles. It extends to the edges of a Section. */
export const PeopleStrip = ({ people }) => {
    const openProfile = useOpenProfile();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {people.map((person) => (
                <Touchable
                    key={person.id}
                    aria-label={person.displayName}
                    onPress={() => openProfile(person.id)}
                    style={styles.person}
                >
                    <Avatar person={person} size={AVATAR_SIZE} />
                    <AppText variant="caption" numberOfLines={1}>
                        {getFirstName(person.displayName)}
                    </AppText>
                </Touchable>
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    strip: { marginHorizontal: -GUTTER },
    content: { gap: 4, paddingHorizontal: 12 },
    person: { alignItems: 'center', gap: 4, width: AVATAR_SIZE + 8 },
});
