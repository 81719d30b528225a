import type { Advance } from '@homestand/shared/schemas/playEvent';
import { getAdvanceReasons, setAdvanceReason, setDestination, setErrorAdvance } from '@homestand/shared/scoring/editAdvances';
import { getRunnerChoices, setAdvance, type RunnerChoice } from '@homestand/shared/scoring/editEntries';
import type { MovementEntry } from '@homestand/shared/scoring/engine/runnerOutcomes';
import { formatBase, formatOrdinal, REASON_LABELS } from '@homestand/shared/scoring/labels';
import { BATTER_BASE, HOME_BASE } from '@homestand/shared/scoring/playTypes';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../common/Card';
import { Chip, ChipGroup } from '../../common/Chip';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { getPlayerName } from '../playerLabels';
import type { EntryFieldsProps } from './ResultFields';

type RunnerRowProps = EntryFieldsProps<MovementEntry> & { choice: RunnerChoice };

interface ToggleProps {
    label: string;
    isOn?: boolean;
    onChange: (isOn: boolean) => void;
}

function Toggle({ label, isOn = false, onChange }: ToggleProps): ReactNode {
    return (
        <Chip
            role="checkbox"
            label={label}
            icon={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
            isSelected={isOn}
            onPress={() => onChange(!isOn)}
        />
    );
}

function AdvanceDetails({ state, entry, choice: { advance }, onChange }: RunnerRowProps): ReactNode {
    const reasons = getAdvanceReasons(state, entry, advance);
    const hasMoved = !advance.out && advance.to > advance.from;
    const isReachedOnError = advance.from === BATTER_BASE && entry.kind === 'result' && entry.result === 'error';
    const hasRun = entry.advances.some(({ to, out }) => to === HOME_BASE && !out);
    const updateAdvance = (changes: Partial<Advance>): void => onChange(setAdvance(state, entry, { ...advance, ...changes }));
    return (
        <>
            {reasons.length > 0 && (
                <>
                    <Text variant="caption" isMuted>
                        How
                    </Text>
                    <ChipGroup
                        label="How"
                        options={reasons.map((value) => ({ value, label: value ? REASON_LABELS[value] : 'On the play' }))}
                        value={advance.reason}
                        onChange={(reason) => onChange(setAdvanceReason(entry, advance, reason))}
                    />
                </>
            )}
            <View style={styles.chips}>
                {hasMoved && advance.reason !== 'error' && !isReachedOnError && (
                    <Toggle
                        label="Helped by an error"
                        isOn={advance.isErrorAdvance}
                        onChange={(isOn) => onChange(setErrorAdvance(state, entry, advance, isOn))}
                    />
                )}
                {advance.isErrorAdvance && !isReachedOnError && (
                    <Toggle
                        label="Would have been out"
                        isOn={advance.isPutoutPrevented}
                        onChange={(isPutoutPrevented) => updateAdvance({ isPutoutPrevented })}
                    />
                )}
                {advance.out && advance.from !== BATTER_BASE && hasRun && (
                    <Toggle
                        label="Tagged after the run scored"
                        isOn={advance.isTagOut}
                        onChange={(isTagOut) => updateAdvance({ isTagOut })}
                    />
                )}
            </View>
        </>
    );
}

function RunnerRow(props: RunnerRowProps): ReactNode {
    const { state, entry, choice, onChange } = props;
    const { from, playerId, advance, destinations } = choice;
    const name = getPlayerName(state, playerId);
    const bases = destinations.filter(({ out }) => out === advance.out).map(({ to }) => to);
    const oppositeDestinations = destinations.filter(({ out }) => out !== advance.out);
    const preferredBase = advance.to === from && !advance.out ? from + 1 : advance.to;
    const oppositeDestination = oppositeDestinations.find(({ to }) => to === preferredBase) ?? oppositeDestinations[0];
    return (
        <View role="group" aria-label={name} style={styles.runner}>
            <View style={styles.heading}>
                <Text variant="bodyStrong" style={styles.name}>
                    {name} <Text isMuted>{from === BATTER_BASE ? 'at bat' : `from ${formatBase(from)}`}</Text>
                </Text>
                {oppositeDestination && (
                    <Toggle
                        label="Out"
                        isOn={advance.out}
                        onChange={() => onChange(setDestination(state, entry, advance, oppositeDestination))}
                    />
                )}
            </View>
            <View style={styles.chips}>
                <Text variant="caption" isMuted>
                    {advance.out ? 'Out at' : 'Safe at'}
                </Text>
                <View style={styles.name}>
                    <ChipGroup
                        label={advance.out ? 'Out at' : 'Safe at'}
                        options={bases.map((value) => ({ value, label: value === HOME_BASE ? 'Home' : formatOrdinal(value) }))}
                        value={advance.to}
                        onChange={(to) => onChange(setDestination(state, entry, advance, { to, out: advance.out }))}
                    />
                </View>
            </View>
            <AdvanceDetails {...props} />
        </View>
    );
}

export function RunnerFields(props: EntryFieldsProps<MovementEntry>): ReactNode {
    const choices = getRunnerChoices(props.state, props.entry).filter(
        ({ from, destinations }) => from !== BATTER_BASE || destinations.length > 1
    );
    if (choices.length === 0) return null;
    return (
        <>
            <SectionHeader title="Runners" />
            <RowCard>
                {choices.map((choice) => (
                    <RunnerRow key={choice.from} {...props} choice={choice} />
                ))}
            </RowCard>
        </>
    );
}

const styles = StyleSheet.create({
    runner: { paddingVertical: spacing.sm },
    heading: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
