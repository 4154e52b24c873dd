import { ActivityIndicator } from 'react-native';
import { useMe } from '../../contexts/MeContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useMeMutation } from '../../hooks/accounts/useMeMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { setProfilePhoto } from '../../services/accountService';
import { pickPhoto, takePhoto } from '../../services/filePickers';
import { uploadFile } from '../../services/fileService';
import { ActionSheet } from '../common/ActionSheet';
import { Avatar } from '../common/Avatar';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The member's own avatar, which opens a menu to change it. A new photo is saved at once. */
export const ProfilePhotoButton = ({ displayName, size = 104 }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const me = useMe();
    const platform = usePlatform();
    const menu = useDisclosure();

    const photoChange = useMeMutation(async (pickFile) => {
        const file = await pickFile();
        if (!file) {
            return me;
        }
        const upload = await uploadFile(platform, { file, purpose: 'avatar' });
        return setProfilePhoto(upload.id);
    });
    const photoRemoval = useMeMutation(() => setProfilePhoto(null));
    const isBusy = photoChange.isPending || photoRemoval.isPending;
    const person = { ...me, displayName: displayName.trim() };

    const actions = [
        { icon: 'images-outline', title: 'Choose a photo', onPress: () => photoChange.mutate(pickPhoto) },
        { icon: 'camera-outline', title: 'Take a photo', onPress: () => photoChange.mutate(takePhoto) },
        me.photoUrl && {
            icon: 'trash-outline',
            title: 'Remove photo',
            isDestructive: true,
            onPress: () => photoRemoval.mutate(),
        },
    ];

    return (
        <>
            <Touchable
                aria-label={me.photoUrl ? 'Change photo' : 'Add a photo'}
                disabled={isBusy}
                onPress={menu.open}
                style={styles.button}
            >
                <Avatar person={person} size={size} style={person.displayName === '' && styles.unnamedAvatar} />
                <Gradient style={styles.badge}>
                    {isBusy ? (
                        <ActivityIndicator aria-hidden color={colors.onGradient} />
                    ) : (
                        <Icon name="camera" size={18} color="onGradient" />
                    )}
                </Gradient>
            </Touchable>
            <ActionSheet title="Profile photo" actions={actions} isOpen={menu.isOpen} onClose={menu.close} />
        </>
    );
};

const useStyles = createThemedStyles((colors) => ({
    button: { alignSelf: 'center' },
    unnamedAvatar: { backgroundColor: colors.brand },
    badge: {
        position: 'absolute',
        right: -4,
        bottom: -2,
        width: 38,
        height: 38,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderRadius: 19,
        borderColor: colors.card,
    },
}));
