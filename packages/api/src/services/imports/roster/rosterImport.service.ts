import { randomUUID } from 'node:crypto';
import { formatCount } from '@homestand/shared/format/count';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { ImportResult, RosterPreview, RosterRow } from '@homestand/shared/schemas/import';
import type { Player, PlayerInput } from '@homestand/shared/schemas/player';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../errors';
import type { MemberActor } from '../../actors';
import { notifyTeam } from '../../notifications/notifyTeam';
import { assertPlayerCount, listPlayers } from '../../roster/player.service';
import { lockTeam } from '../../teams/lockTeam';
import { getTeam } from '../../teams/team.service';

type Identity = Pick<RosterRow, 'firstName' | 'lastInitial' | 'birthYear'>;

function isSameChild(first: Identity, second: Identity): boolean {
    const hasSameName =
        first.firstName.toLowerCase() === second.firstName.toLowerCase() && first.lastInitial === second.lastInitial;
    return hasSameName && (!first.birthYear || !second.birthYear || first.birthYear === second.birthYear);
}

/** Each player matches one row at most, by jersey first, because two children can share a name and a jersey can change. */
function markDuplicates(rows: RosterRow[], activePlayers: Player[]): RosterRow[] {
    const duplicateRows = new Set<RosterRow>();
    const markRow = (player: Player, requiresJersey: boolean): boolean => {
        const row = rows.find(
            (candidate) =>
                !duplicateRows.has(candidate) &&
                isSameChild(candidate, player) &&
                (!requiresJersey || candidate.jersey === player.jersey)
        );
        if (row) duplicateRows.add(row);
        return Boolean(row);
    };
    const unmatchedPlayers = activePlayers.filter((player) => !markRow(player, true));
    for (const player of unmatchedPlayers) markRow(player, false);
    return rows.map((row) => ({ ...row, isDuplicate: duplicateRows.has(row) }));
}

export async function previewRoster(dependencies: Dependencies, actor: MemberActor, file: Buffer): Promise<RosterPreview> {
    const team = await getTeam(dependencies, actor.userId, actor.teamId);
    const { rows, skipped } = await dependencies.importParser.parseRoster({ file, teamName: team.name });
    const activePlayers = (await listPlayers(dependencies, actor)).filter(({ archived }) => !archived);
    return { rows: markDuplicates(rows, activePlayers), skipped };
}

/** Drops the inputs that are on the roster, and gives a returning child the archived player's id. */
function planRosterChanges(players: Player[], inputs: PlayerInput[]): Player[] {
    const playersByJersey = new Map(players.filter(({ archived }) => !archived).map((player) => [player.jersey, player]));
    const archivedPlayers = new Set(players.filter(({ archived }) => archived));
    const changes: Player[] = [];
    for (const [index, input] of inputs.entries()) {
        const { jersey } = input;
        const holder = playersByJersey.get(jersey);
        if (holder && isSameChild(holder, input)) continue;
        if (holder) {
            const details = { jersey, playerName: formatPlayerName(holder) };
            throw new ApiError(409, 'DUPLICATE_JERSEY', `jersey=${jersey} of players[${index}] is taken`, details);
        }
        const returningPlayer = [...archivedPlayers].find((player) => isSameChild(player, input));
        if (returningPlayer) archivedPlayers.delete(returningPlayer);
        const player = { ...input, id: returningPlayer?.id ?? randomUUID(), archived: false };
        playersByJersey.set(jersey, player);
        changes.push(player);
    }
    return changes;
}

/** A returning player keeps what the file lacks. A side that it lacks arrives as the default, `R`. */
async function savePlayers(transaction: Database, teamId: string, players: Player[]): Promise<void> {
    if (players.length === 0) return;
    await transaction
        .insertInto('players')
        .values(players.map((player) => ({ ...player, teamId })))
        .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(({ ref, fn }) => ({
                archived: false,
                jersey: ref('excluded.jersey'),
                primaryPos: ref('excluded.primaryPos'),
                secondaryPos: ref('excluded.secondaryPos'),
                bats: sql`coalesce(nullif(excluded.bats, 'R'), players.bats)`,
                throws: sql`coalesce(nullif(excluded.throws, 'R'), players.throws)`,
                birthYear: fn.coalesce('excluded.birthYear', 'players.birthYear'),
                notes: sql`coalesce(nullif(excluded.notes, ''), players.notes)`,
            }))
        )
        .execute();
}

/** Adds all of `inputs` that are not on the roster, or none. */
export async function importRoster(dependencies: Dependencies, actor: MemberActor, inputs: PlayerInput[]): Promise<ImportResult> {
    const { teamId, userId } = actor;
    const importedCount = await dependencies.database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        const changes = planRosterChanges(await listPlayers({ ...dependencies, database: transaction }, actor), inputs);
        await savePlayers(transaction, teamId, changes);
        await assertPlayerCount(transaction, teamId);
        return changes.length;
    });
    if (importedCount > 0) {
        const body = `${formatCount(importedCount, 'player')} joined the roster.`;
        await notifyTeam(dependencies, { teamId, category: 'changes', title: 'Roster updated', body, path: '/roster' }, userId);
    }
    return { importedCount, duplicateCount: inputs.length - importedCount };
}
