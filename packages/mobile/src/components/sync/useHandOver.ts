import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { getPlayQueue } from '../../state/game/playSession';
import { useGameKey } from '../../state/game/useGameKey';
import { navigateBack } from '../common/ScreenHeader';

/** Returns the action that sends the queue, releases the scorer lock and leaves the screen, after a confirmation. */
export function useHandOver(gameId: string): () => Promise<void> {
    const key = useGameKey(gameId);
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();

    return async () => {
        const isConfirmed = await confirm({
            title: 'Hand over scoring?',
            message: 'Another coach can open this game and carry on from the last pitch right away.',
            confirmLabel: 'Hand over',
        });
        if (!isConfirmed) return;
        try {
            if (!(await getPlayQueue().handOver(key)))
                return showToast('Some plays haven’t been sent yet. Find a signal, then hand over.');
            showToast('Handed over. Another coach can score now.');
            navigateBack();
        } catch (error) {
            showError(error);
        }
    };
}
