import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSlotEntries } from '../../../contexts/SlotsContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { pickDocument, pickPhoto, takePhoto } from '../../../services/filePickers';
import { showErrorToast } from '../../../utils/toasts';
import { AppText } from '../../common/AppText';
import { IconDisc } from '../../common/IconDisc';
import { Touchable } from '../../common/Touchable';

export const ComposerTray = ({ thread, onPickFile, onClose }) => {
    const navigation = useNavigation();
    const { hues } = useTheme().colors;

    const attachFile = (pickFile) => pickFile().then((file) => file && onPickFile(file), showErrorToast);

    const actions = [
        { icon: 'image', label: 'Photo', color: hues.racket, onPress: () => attachFile(pickPhoto) },
        { icon: 'camera', label: 'Camera', color: hues.team, onPress: () => attachFile(takePhoto) },
        { icon: 'document-text', label: 'Document', color: hues.games, onPress: () => attachFile(pickDocument) },
        ...useSlotEntries('composer.actions'),
    ];

    const runAction = (action) => {
        onClose();
        action.onPress(navigation, thread);
    };

    return (
        <View style={styles.tray}>
            {actions.map((action) => (
                <Touchable key={action.label} onPress={() => runAction(action)} style={styles.action}>
                    <IconDisc icon={action.icon} color={action.color} size={52} />
                    <AppText variant="caption" isBold isCentered>
                        {action.label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    tray: { flexDirection: 'row', paddingVertical: 8 },
    action: { flex: 1, alignItems: 'center', gap: 6 },
});
