import { formatCount } from '@homestand/shared/format/count';
import type { CorrectionChange, PlayEntry } from '@homestand/shared/schemas/playEvent';
import { applyPlay } from '@homestand/shared/scoring/applyPlayEvent';
import { previewCorrection } from '@homestand/shared/scoring/corrections';
import { describePlay } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import type { GameState, PlayRecord } from '@homestand/shared/scoring/gameState';
import { formatHalfInning } from '@homestand/shared/scoring/labels';
import { isBattedBall } from '@homestand/shared/scoring/playTypes';
import { REFUSAL_MESSAGES } from '@homestand/shared/scoring/refusals';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { ScrollContent } from '../../common/ScrollContent';
import { Text } from '../../common/Text';
import { CorrectionReviewSheet } from './CorrectionReviewSheet';
import { countShiftedAtBats } from './countShiftedAtBats';
import { ErrorFields, FielderFields } from './FielderFields';
import { HitLocationField } from './HitLocationField';
import { PlayActions } from './PlayActions';
import { PitchFields, ResultFields, type EntryFieldsProps } from './ResultFields';
import { RunCreditFields } from './RunCreditFields';
import { RunnerFields } from './RunnerFields';

interface PlayEditorProps {
    gameId: string;
    log: GameLog;
    play: PlayRecord;
    stateBefore: GameState;
    onSave: (changes: CorrectionChange[]) => void;
}

function EntryFields({ entry, isPitch, ...props }: EntryFieldsProps<PlayEntry> & { isPitch: boolean }): ReactNode {
    if (entry.kind !== 'pitch' && entry.kind !== 'result' && entry.kind !== 'runner') return null;
    const isBatted = entry.kind === 'result' && isBattedBall(entry.result);
    const hasOut = entry.kind !== 'pitch' && entry.advances.some(({ out }) => out);
    return (
        <>
            {isPitch && entry.kind !== 'runner' && <PitchFields {...props} pitch={entry.pitch} />}
            {!isPitch && entry.kind === 'result' && <ResultFields {...props} entry={entry} />}
            {entry.kind !== 'pitch' && <RunnerFields {...props} entry={entry} />}
            {entry.kind !== 'pitch' && (isBatted || hasOut) && <FielderFields {...props} entry={entry} />}
            <ErrorFields {...props} entry={entry} />
            {entry.kind !== 'pitch' && <RunCreditFields {...props} entry={entry} />}
            {isBatted && <HitLocationField {...props} entry={entry} />}
        </>
    );
}

export function PlayEditor({ gameId, log, play, stateBefore, onSave }: PlayEditorProps): ReactNode {
    const [draft, setDraft] = useState<PlayEntry | null>(null);
    const [reviewedChanges, setReviewedChanges] = useState<CorrectionChange[] | null>(null);
    useDiscardGuard(draft !== null);
    const entry = draft ?? play.entry;
    const outcome = applyPlay(stateBefore, { id: play.id, ts: play.ts, entry });

    function submitChanges(changes: CorrectionChange[]): void {
        const preview = previewCorrection(log, changes);
        // The confirmation of a deletion has already warned that later batters shift.
        const isDeletion = changes.every(({ type }) => type === 'delete');
        const needsReview =
            !preview.ok || preview.state.status !== log.state.status || (!isDeletion && countShiftedAtBats(log, preview.plays) > 0);
        if (needsReview) setReviewedChanges(changes);
        else onSave(changes);
    }

    const footer = (
        <>
            {outcome.ok ? (
                <Text variant="label" maxFontSizeMultiplier={1.3} aria-live="polite">
                    {describePlay(log.state, outcome.record)}
                </Text>
            ) : (
                <Notice tone="danger" message={REFUSAL_MESSAGES[outcome.code]} />
            )}
            <Button
                variant="accent"
                label="Save play"
                disabled={!draft || !outcome.ok}
                onPress={() => submitChanges([{ type: 'replace', targetId: play.id, entry }])}
            />
        </>
    );
    return (
        <Screen
            title="Adjust play"
            subtitle={`${formatHalfInning(play)} · ${formatCount(stateBefore.outs, 'out')}`}
            hasBackButton
            footer={footer}
        >
            <ScrollContent isRefreshable={false}>
                <EntryFields state={stateBefore} entry={entry} isPitch={play.entry.kind === 'pitch'} onChange={setDraft} />
                <PlayActions gameId={gameId} log={log} play={play} onSubmit={submitChanges} />
            </ScrollContent>
            {reviewedChanges && (
                <CorrectionReviewSheet
                    log={log}
                    changes={reviewedChanges}
                    onChange={setReviewedChanges}
                    onSave={() => onSave(reviewedChanges)}
                    onClose={() => setReviewedChanges(null)}
                />
            )}
        </Screen>
    );
}
