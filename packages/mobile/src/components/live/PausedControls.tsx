import type { PlayEntry } from '@homestand/shared/schemas/playEvent';
import { getBatterId, getGameResult } from '@homestand/shared/scoring/gameQueries';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { formatScoreLine } from '@homestand/shared/scoring/labels';
import { spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { getPlayerName } from './playerLabels';

const RESULT_TITLES = { W: 'A win!', L: 'Game over', T: 'It’s a tie' };

interface PausedControlsProps {
    state: GameState;
    onRecord: (entry: PlayEntry) => void;
    onOpenBoxScore: () => void;
    onOpenOrder: () => void;
}

function Panel({ title, message, children }: PropsWithChildren<{ title: string; message: string }>): ReactNode {
    return (
        <Card style={styles.panel}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.centered}>
                {title}
            </Text>
            <Text isMuted maxFontSizeMultiplier={1.3} style={[styles.centered, styles.message]}>
                {message}
            </Text>
            {children}
        </Card>
    );
}

/** Replaces the pitch pad while no pitch is legal: after the final, during a suspension, or when an automatic out is due. */
export function PausedControls({ state, onRecord, onOpenBoxScore, onOpenOrder }: PausedControlsProps): ReactNode {
    const result = getGameResult(state);
    if (result) {
        return (
            <Panel title={RESULT_TITLES[result]} message={formatScoreLine(state)}>
                <Button variant="accent" label="See the box score" onPress={onOpenBoxScore} />
                <Button variant="text" label="Reopen game" onPress={() => onRecord({ kind: 'reopen' })} />
            </Panel>
        );
    }
    if (state.status === 'suspended') {
        return (
            <Panel title="Game suspended" message="Pick it up from the same count, today or another day.">
                <Button variant="accent" label="Resume game" onPress={() => onRecord({ kind: 'resume' })} />
            </Panel>
        );
    }
    return (
        <Panel title="Automatic out" message={`${getPlayerName(state, getBatterId(state))} has left the game and is due up.`}>
            <Button variant="accent" label="Record the out" onPress={() => onRecord({ kind: 'automaticOut' })} />
            <Button variant="text" label="Change the batting order" onPress={onOpenOrder} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.xs },
    centered: { textAlign: 'center' },
    message: { marginBottom: spacing.sm },
});
