import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useIsStaff } from '../../state/teams/TeamContext';
import { ScorerGate } from '../sync/ScorerGate';

interface ScorerRouteProps {
    Content: ComponentType<{ gameId: string }>;
    /** The default is a list. */
    skeleton?: ReactNode;
}

/** Renders `Content` for staff who may score the route's game. Parents go to the game's live view. */
export function ScorerRoute({ Content, skeleton }: ScorerRouteProps): ReactNode {
    const { id: gameId } = useLocalSearchParams<{ id: string }>();
    if (!useIsStaff()) return <Redirect href={`/game/${gameId}`} />;
    // `useOpenScoring` can give an open screen another game's id. The key discards the previous game's sheets and offers.
    return (
        <ScorerGate key={gameId} gameId={gameId} skeleton={skeleton}>
            <Content gameId={gameId} />
        </ScorerGate>
    );
}
