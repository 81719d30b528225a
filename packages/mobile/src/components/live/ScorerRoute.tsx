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
    return (
        <ScorerGate gameId={gameId} skeleton={skeleton}>
            <Content gameId={gameId} />
        </ScorerGate>
    );
}
