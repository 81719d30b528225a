import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from './useConfirm';

/** Asks before the screen is left by any route: header button, gesture or Android back. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const isConfirmed = await confirm({
            title: 'Discard changes?',
            message: 'What you entered here hasn’t been saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });
}
