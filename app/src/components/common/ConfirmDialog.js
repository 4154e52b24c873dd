import { Modal, ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';

export const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel = 'Not now', onAnswer }) => {
    const styles = useStyles();
    return (
        <Modal
            aria-label={title}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={() => onAnswer(false)}
        >
            <View style={styles.scrim}>
                <Card role="alertdialog" aria-label={title} style={styles.dialog}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <ScrollView style={styles.message}>
                        <AppText color="quiet">{message}</AppText>
                    </ScrollView>
                    <Column>
                        <Button label={confirmLabel} color="bad" onPress={() => onAnswer(true)} />
                        <Button label={cancelLabel} variant="plain" color="text" onPress={() => onAnswer(false)} />
                    </Column>
                </Card>
            </View>
        </Modal>
    );
};

const useStyles = createThemedStyles((colors) => ({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, backgroundColor: colors.scrim },
    dialog: { width: '100%', maxWidth: 360, maxHeight: '90%', gap: 16, padding: 20 },
    message: { flexGrow: 0 },
}));
