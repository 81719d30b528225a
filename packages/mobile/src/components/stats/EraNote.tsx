import type { ReactNode } from 'react';
import { Text } from '../common/Text';

export function EraNote({ inningsPerGame }: { inningsPerGame: number }): ReactNode {
    return (
        <Text variant="caption" isMuted>
            ERA is based on {inningsPerGame}-inning games.
        </Text>
    );
}
