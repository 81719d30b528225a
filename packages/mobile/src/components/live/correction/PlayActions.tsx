import type { CorrectionChange, LogEntry, PlayEntry } from '@homestand/shared/schemas/playEvent';
import { describePlay } from '@homestand/shared/scoring/describePlay';
import { getStateBefore, type GameLog } from '@homestand/shared/scoring/gameLog';
import type { GameState, PlayRecord } from '@homestand/shared/scoring/gameState';
import { buildPlayByPlay } from '@homestand/shared/scoring/playByPlay';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useConfirm } from '../../../hooks/useConfirm';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { useSheetHost } from '../sheets/useSheetHost';
import { NewPlaySheet } from './NewPlaySheet';

interface PlayActionsProps {
    gameId: string;
    log: GameLog;
    play: PlayRecord;
    onSubmit: (changes: CorrectionChange[]) => void;
}

interface NewPlayTarget {
    type: 'replace' | 'insertBefore';
    targetId: string;
    state: GameState;
}

function createChange({ type, targetId }: NewPlayTarget, entry: PlayEntry): CorrectionChange {
    return type === 'replace' ? { type, targetId, entry } : { type, targetId, entry, id: randomUUID() };
}

/** Returns the pitches and the result of the plate appearance that `play` belongs to, or else only `play`. */
function listRelatedPlays(log: GameLog, play: PlayRecord): PlayRecord[] {
    const item = buildPlayByPlay(log)
        .flatMap(({ items }) => items)
        .find(({ playIds }) => playIds.includes(play.id));
    return item ? log.plays.filter(({ id }) => item.playIds.includes(id)) : [play];
}

export function PlayActions({ gameId, log, play, onSubmit }: PlayActionsProps): ReactNode {
    const confirm = useConfirm();
    const { openSheet, renderSheet } = useSheetHost();
    const [target, setTarget] = useState<NewPlayTarget | null>(null);
    const relatedPlays = useMemo(() => listRelatedPlays(log, play), [log, play]);
    const [firstPlay = play] = relatedPlays;
    const isAtBat = play.entry.kind === 'result';

    function chooseNewPlay(type: NewPlayTarget['type'], targetId: string): void {
        const state = getStateBefore(log, targetId);
        setTarget(state && { type, targetId, state });
        openSheet(NewPlaySheet, {});
    }

    function submitNewPlay(entry: LogEntry): void {
        if (target && entry.kind !== 'undo' && entry.kind !== 'correction') onSubmit([createChange(target, entry)]);
    }

    async function deletePlay(): Promise<void> {
        const consequence = isAtBat ? ' Its pitches go too, and this team’s later at-bats each move up one batter.' : '';
        const isConfirmed = await confirm({
            title: isAtBat ? 'Delete this at-bat?' : 'Delete this play?',
            message: describePlay(log.state, play) + consequence,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) onSubmit((isAtBat ? relatedPlays : [play]).map(({ id }) => ({ type: 'delete', targetId: id })));
    }

    return (
        <>
            {relatedPlays.length > 1 && (
                <>
                    <SectionHeader title="Also in this at-bat" />
                    <RowCard>
                        {relatedPlays
                            .filter(({ id }) => id !== play.id)
                            .map((other) => (
                                <ListRow
                                    key={other.id}
                                    title={describePlay(log.state, other)}
                                    onPress={() => router.replace(`/game/${gameId}/plays/${other.id}`)}
                                />
                            ))}
                    </RowCard>
                </>
            )}
            <SectionHeader title="More changes" />
            <RowCard>
                <ListRow
                    icon="swap-horizontal"
                    title="Replace with another play"
                    onPress={() => chooseNewPlay('replace', play.id)}
                />
                <ListRow
                    icon="playlist-plus"
                    title="Add a missed play before this"
                    onPress={() => chooseNewPlay('insertBefore', play.id)}
                />
                {firstPlay.id !== play.id && (
                    <ListRow
                        icon="playlist-plus"
                        title="Add one before this at-bat"
                        subtitle="Such as a missed batter or a change of pitcher"
                        onPress={() => chooseNewPlay('insertBefore', firstPlay.id)}
                    />
                )}
                <ListRow
                    isDestructive
                    icon="trash-can-outline"
                    title={isAtBat ? 'Delete this at-bat' : 'Delete this play'}
                    onPress={deletePlay}
                />
            </RowCard>
            {target && renderSheet({ gameId, state: target.state, recordEntry: submitNewPlay })}
        </>
    );
}
