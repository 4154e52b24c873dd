import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../contexts/ConfirmContext';

const BACK_ACTION_TYPES = new Set(['GO_BACK', 'POP', 'RESET']);

/** Asks before going back from a form with unsaved input. Navigation during or after a save passes. */
export function useDiscardGuard({ isDirty, isSaved }) {
    const navigation = useNavigation();
    const confirm = useConfirm();

    const confirmDiscard = () =>
        confirm({
            title: 'Discard changes?',
            message: "What you've entered hasn't been saved.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
        });

    usePreventRemove(isDirty, async ({ data: { action } }) => {
        if (isSaved() || !BACK_ACTION_TYPES.has(action.type) || (await confirmDiscard())) {
            navigation.dispatch(action);
        }
    });
}
