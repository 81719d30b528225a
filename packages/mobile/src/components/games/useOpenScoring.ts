import { router, useNavigation } from 'expo-router';

const SCORING_ROUTE_NAME = 'game/[id]/score';

/** Returns the action that opens the scoring screen. It pops to one that is already open, so that the stack cannot grow. */
export function useOpenScoring(gameId: string): () => void {
    const navigation = useNavigation();
    return () => {
        const isOpen = navigation.getState()?.routes.some(({ name }) => name === SCORING_ROUTE_NAME);
        if (isOpen) router.dismissTo(`/game/${gameId}/score`);
        else router.push(`/game/${gameId}/score`);
    };
}
