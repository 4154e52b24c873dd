import { StyleSheet } from 'react-native';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { Card } from '../../common/Card';
import { SettingsRow } from '../../common/SettingsRow';

const REMOVAL_QUESTION = {
    title: 'Remove this result?',
    message: 'The match goes back to unplayed.',
    confirmLabel: 'Remove the result',
};

export const CorrectionCard = ({ form }) => {
    const confirm = useConfirm();
    const removeResult = async () => {
        if (await confirm(REMOVAL_QUESTION)) {
            form.sendResult(null);
        }
    };
    return (
        <Card style={styles.card}>
            <SettingsRow icon="create-outline" title="Correct the result" onPress={() => form.changeDraft({})} />
            <SettingsRow
                icon="trash-outline"
                title="Remove the result"
                isDestructive
                disabled={form.isSaving}
                onPress={removeResult}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 8 },
});
