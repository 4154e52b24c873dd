import { View } from 'react-native';
import { SOLID_HUES } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { CATEGORY_DETAILS } from './categoryDetails';

const AVATAR_SIZE = 48;

/** The actor's face with the kind's icon as a badge, or the icon alone for a notice without an actor. */
export const NoticeAvatar = ({ notice }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const { hue } = CATEGORY_DETAILS[notice.category];
    if (!notice.actor) {
        return <IconDisc icon={notice.icon} size={AVATAR_SIZE} color={colors.hues[hue]} />;
    }
    return (
        <View>
            <Avatar person={notice.actor} size={AVATAR_SIZE} />
            <View style={[styles.badge, { backgroundColor: SOLID_HUES[hue] }]}>
                <Icon name={notice.icon} size={12} color="onGradient" />
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    badge: {
        position: 'absolute',
        right: -5,
        bottom: -5,
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: 12,
        borderColor: colors.card,
    },
}));
