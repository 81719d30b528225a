import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { playerInputSchema } from '@homestand/shared/schemas/player';
import { parseNumberText } from '../../components/forms/parseNumberText';
import type { Draft } from './useImportDrafts';

const JERSEY_COUNT = 100;

export type PlayerValues = Omit<Schemas['RosterImportRow'], 'jersey' | 'lastInitial'> & { jersey: string; lastInitial: string };

export function createPlayerValues(row: Schemas['RosterImportRow']): PlayerValues {
    return { ...row, lastInitial: row.lastInitial ?? '', jersey: String(row.jersey ?? '') };
}

export function convertPlayerValues(values: PlayerValues): unknown {
    return {
        ...values,
        jersey: parseNumberText(values.jersey),
        bats: values.bats ?? undefined,
        throws: values.throws ?? undefined,
    };
}

function describeMissingValues({ jersey, primaryPos }: PlayerValues): string | null {
    const missingValues = [jersey === '' && 'a number', !primaryPos && 'a position'].filter(Boolean);
    return missingValues.length > 0 ? `Needs ${missingValues.join(' and ')}.` : null;
}

/** Returns, by draft id, why each draft cannot be imported. The earlier of two drafts keeps a contested jersey. */
export function findRosterErrors(drafts: Draft<PlayerValues>[], activePlayers: Schemas['Player'][]): Map<string, string> {
    const namesByJersey = new Map(activePlayers.map((player) => [player.jersey, formatPlayerName(player)]));
    const errors = new Map<string, string>();
    for (const { id, values } of drafts) {
        const jersey = parseNumberText(values.jersey);
        const holderName = jersey === null ? undefined : namesByJersey.get(jersey);
        if (jersey !== null && !holderName) namesByJersey.set(jersey, formatPlayerName(values));
        const error =
            (holderName && `${holderName} already wears #${jersey}.`) ??
            describeMissingValues(values) ??
            (values.lastInitial
                ? playerInputSchema.safeParse(convertPlayerValues(values)).error?.issues[0]?.message
                : 'Needs a last initial.');
        if (error) errors.set(id, error);
    }
    return errors;
}

/** Lists the unused jersey numbers from 1 up, with 0 last. */
export function listFreeJerseys(drafts: Draft<PlayerValues>[], activePlayers: Schemas['Player'][]): number[] {
    const usedJerseys = new Set([
        ...activePlayers.map(({ jersey }) => jersey),
        ...drafts.map(({ values }) => parseNumberText(values.jersey)),
    ]);
    return Array.from({ length: JERSEY_COUNT }, (_, index) => (index + 1) % JERSEY_COUNT).filter(
        (jersey) => !usedJerseys.has(jersey)
    );
}
