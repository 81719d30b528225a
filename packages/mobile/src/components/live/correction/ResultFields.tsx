import type { PlayEntry, ResultEntry } from '@homestand/shared/schemas/playEvent';
import { createPitchEntry } from '@homestand/shared/scoring/createEntries';
import { changeResult } from '@homestand/shared/scoring/editEntries';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { PITCH_LABELS, RESULT_LABELS } from '@homestand/shared/scoring/labels';
import { isBattedBall, RESULT_TYPES, type PitchType } from '@homestand/shared/scoring/playTypes';
import { validateEntry } from '@homestand/shared/scoring/validateEntry';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../common/Chip';
import { SectionHeader } from '../../common/SectionHeader';

const STRIKES = ['calledStrike', 'swingingStrike', 'foulTip', 'foulBunt'] as const;
const PITCHES = ['ball', ...STRIKES, 'foul', 'hitByPitch'] as const;

/** `state` is the state just before the edited play. */
export interface EntryFieldsProps<Entry> {
    state: GameState;
    entry: Entry;
    onChange: (entry: PlayEntry) => void;
}

export function PitchFields({
    state,
    pitch,
    onChange,
}: Omit<EntryFieldsProps<never>, 'entry'> & { pitch: PitchType | null }): ReactNode {
    const options = PITCHES.filter((value) => validateEntry(state, createPitchEntry(state, value)) === null);
    return (
        <>
            <SectionHeader title="Pitch" />
            <ChipGroup
                label="Pitch"
                options={options.map((value) => ({ value, label: PITCH_LABELS[value] }))}
                value={options.find((value) => value === pitch)}
                onChange={(value) => value && onChange(createPitchEntry(state, value))}
            />
        </>
    );
}

export function ResultFields({ state, entry, onChange }: EntryFieldsProps<ResultEntry>): ReactNode {
    const results = RESULT_TYPES.filter(
        (result) =>
            result === entry.result ||
            (isBattedBall(result) === isBattedBall(entry.result) &&
                validateEntry(state, changeResult(state, entry, result)) === null)
    );
    return (
        <>
            <SectionHeader title="Result" />
            <ChipGroup
                label="Result"
                options={results.map((value) => ({ value, label: RESULT_LABELS[value] }))}
                value={entry.result}
                onChange={(result) => result !== entry.result && onChange(changeResult(state, entry, result))}
            />
            {entry.result === 'strikeout' && entry.pitch && (
                <>
                    <SectionHeader title="Strike three" />
                    <ChipGroup<PitchType>
                        label="Strike three"
                        options={STRIKES.map((value) => ({ value, label: PITCH_LABELS[value] }))}
                        value={entry.pitch}
                        onChange={(pitch) => onChange({ ...entry, pitch })}
                    />
                </>
            )}
        </>
    );
}
