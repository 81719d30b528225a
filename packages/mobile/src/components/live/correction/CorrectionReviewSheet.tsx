import { formatCount } from '@homestand/shared/format/count';
import type { CorrectionChange } from '@homestand/shared/schemas/playEvent';
import { applyPlay } from '@homestand/shared/scoring/applyPlayEvent';
import {
    createDropChanges,
    createFixChanges,
    previewCorrection,
    type CorrectionConflict,
} from '@homestand/shared/scoring/corrections';
import { describePlay } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import type { GameState, PlayRecord } from '@homestand/shared/scoring/gameState';
import { formatHalfInning, formatScoreLine } from '@homestand/shared/scoring/labels';
import { MAXIMUM_CORRECTION_CHANGE_COUNT } from '@homestand/shared/scoring/playTypes';
import { REFUSAL_MESSAGES } from '@homestand/shared/scoring/refusals';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Button } from '../../common/Button';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { countShiftedAtBats } from './countShiftedAtBats';

interface CorrectionReviewSheetProps {
    log: GameLog;
    changes: CorrectionChange[];
    onChange: (changes: CorrectionChange[]) => void;
    onSave: () => void;
    onClose: () => void;
}

function describeFix(log: GameLog, { play, stateBefore }: CorrectionConflict, [change]: CorrectionChange[]): string | undefined {
    if (!change || change.type === 'delete') return undefined;
    const result = applyPlay(stateBefore, { ...play, entry: change.entry });
    return result.ok ? describePlay(log.state, result.record) : undefined;
}

function ConflictChoices({
    log,
    changes,
    conflict,
    onChange,
}: CorrectionReviewSheetProps & { conflict: CorrectionConflict }): ReactNode {
    const { code, originalRecord } = conflict;
    const fixChanges = createFixChanges(conflict, randomUUID);
    const dropChanges = createDropChanges(log, conflict, changes);
    const dropNote =
        dropChanges.length > 1
            ? `With the rest of its half-inning: ${formatCount(dropChanges.length, 'entry', 'entries')}`
            : 'Removes it from the game';
    return (
        <>
            {originalRecord && (
                <ListRow title={describePlay(log.state, originalRecord)} subtitle={formatHalfInning(originalRecord)} />
            )}
            <Notice message={REFUSAL_MESSAGES[code]} />
            <RowCard>
                {fixChanges && (
                    <ListRow
                        icon="auto-fix"
                        title="Fix it"
                        subtitle={describeFix(log, conflict, fixChanges)}
                        onPress={() => onChange([...changes, ...fixChanges])}
                    />
                )}
                <ListRow
                    isDestructive
                    icon="trash-can-outline"
                    title="Drop it"
                    subtitle={dropNote}
                    onPress={() => onChange([...changes, ...dropChanges])}
                />
            </RowCard>
        </>
    );
}

function CorrectionOutcome({
    log,
    state,
    plays,
    onSave,
}: CorrectionReviewSheetProps & { state: GameState; plays: PlayRecord[] }): ReactNode {
    const shiftedCount = countShiftedAtBats(log, plays);
    return (
        <>
            <ListRow title={formatScoreLine(state)} subtitle={`It was ${formatScoreLine(log.state)}`} />
            {state.status !== log.state.status && (
                <Notice
                    message={
                        state.status === 'final' ? 'This change ends the game.' : 'With this change, the game is no longer over.'
                    }
                />
            )}
            {shiftedCount > 0 && (
                <Notice
                    message={`This moves the batting order: ${formatCount(shiftedCount, 'later at-bat')} will go to a different batter.`}
                />
            )}
            <Button variant="accent" label="Save all changes" onPress={onSave} />
        </>
    );
}

/** Steps through each later play that `changes` makes impossible, then shows the outcome. Only `onSave` stores anything. */
export function CorrectionReviewSheet(props: CorrectionReviewSheetProps): ReactNode {
    const { log, changes, onClose } = props;
    const preview = previewCorrection(log, changes);

    function renderStep(): ReactNode {
        if (changes.length > MAXIMUM_CORRECTION_CHANGE_COUNT)
            return <Notice tone="danger" message="Too many plays would change. Fix the score from the game menu instead." />;
        if (preview.ok) return <CorrectionOutcome {...props} state={preview.state} plays={preview.plays} />;
        if (preview.conflict) return <ConflictChoices {...props} conflict={preview.conflict} />;
        return <Notice tone="danger" message={REFUSAL_MESSAGES[preview.code]} />;
    }

    return (
        <Sheet title={preview.ok ? 'Ready to save' : 'A later play no longer fits'} onClose={onClose}>
            {renderStep()}
            <Text variant="caption" isMuted>
                Nothing is saved yet. Close this to leave the game as it was.
            </Text>
        </Sheet>
    );
}
