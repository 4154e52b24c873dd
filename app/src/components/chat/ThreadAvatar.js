import { describeHobby } from '@sevenish/core/hobbies/catalog';
import { StyleSheet, View } from 'react-native';
import { SOLID_HUES } from '../../constants/theme';
import { Avatar } from '../common/Avatar';
import { HobbyIcon } from '../common/HobbyIcon';
import { Icon } from '../common/Icon';
import { RemoteImage } from '../common/RemoteImage';

/** The partner's face, a group's photo or hobby, or a calendar for an event. */
export const ThreadAvatar = ({ thread: { kind, partner, hobbyName, photoUrl }, size }) => {
    if (partner) {
        return <Avatar person={partner} size={size} />;
    }
    const backgroundColor = hobbyName ? SOLID_HUES[describeHobby(hobbyName).category] : SOLID_HUES.other;
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
            {kind === 'event' ? (
                <Icon name="calendar" size={size * 0.46} color="onGradient" />
            ) : (
                <HobbyIcon hobbyName={hobbyName} size={size * 0.52} color="onGradient" />
            )}
            {photoUrl ? <RemoteImage path={photoUrl} style={StyleSheet.absoluteFill} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
