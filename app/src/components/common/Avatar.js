import { getInitials } from '@sevenish/core/accounts/names';
import { StyleSheet, View } from 'react-native';
import { SOLID_HUES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

const BACKGROUNDS = Object.values(SOLID_HUES);
// Smaller avatars overlap in stacks, which would clip a second letter.
const MIN_TWO_INITIALS_SIZE = 32;

function getBackground(displayName) {
    const hash = [...displayName].reduce((sum, character) => sum + character.codePointAt(0), 0);
    return BACKGROUNDS[hash % BACKGROUNDS.length];
}

/** A decorative picture of `person` (personSchema): their photo, or coloured initials. */
export const Avatar = ({ person, size = 44, style }) => {
    const shape = { width: size, height: size, borderRadius: size / 2 };
    const initials = getInitials(person.displayName);
    const initialsSize = { fontSize: size * 0.38, lineHeight: size * 0.5 };
    return (
        <View aria-hidden style={[styles.avatar, shape, { backgroundColor: getBackground(person.displayName) }, style]}>
            {person.id === null || initials === '' ? (
                <Icon name="person" size={size / 2} color="onGradient" />
            ) : (
                <AppText color="onGradient" isBold allowFontScaling={false} style={initialsSize}>
                    {size < MIN_TWO_INITIALS_SIZE ? [...initials][0] : initials}
                </AppText>
            )}
            {person.photoUrl ? <RemoteImage path={person.photoUrl} style={StyleSheet.absoluteFill} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
