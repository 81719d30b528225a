import type { ScorerLock } from '@homestand/shared/realtime/gameEvents';
import { SCORER_LOCK_TIMEOUT_MS } from '@homestand/shared/sync/limits';
import type { Dependencies } from '../../dependencies';
import type { MemberActor } from '../actors';
import { changeStoredGame, getStoredGame, type StoredGame } from './storedGames';

export interface Scorer {
    userId: string;
    deviceId: string;
}

interface LockColumns {
    lockDeviceId: string | null;
    lockUserId: string | null;
    lockExpiresAt: string | null;
}

/** A null `scorer` releases the lock. */
export function createLockColumns(scorer: Scorer | null, now: Date): LockColumns {
    return {
        lockDeviceId: scorer?.deviceId ?? null,
        lockUserId: scorer?.userId ?? null,
        lockExpiresAt: scorer && new Date(now.getTime() + SCORER_LOCK_TIMEOUT_MS).toISOString(),
    };
}

export function getScorerLock({ lock }: StoredGame, now: Date): ScorerLock | null {
    if (!lock) return null;
    const remainingMs = Math.max(Date.parse(lock.expiresAt) - now.getTime(), 0);
    return { deviceId: lock.deviceId, scorerName: lock.scorerName, remainingMs };
}

export function broadcastScorerLock({ realtime, clock }: Dependencies, game: StoredGame): void {
    realtime.emit(`team:${game.teamId}`, 'scorer:lock', { gameId: game.gameId, lock: getScorerLock(game, clock.now()) });
}

/** Takes the lock from whoever holds it. A game that has not started has no lock. */
export async function takeOverScorerLock(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    gameId: string,
    deviceId: string
): Promise<void> {
    const game = await changeStoredGame(dependencies.database, teamId, gameId, async (transaction) => {
        const lockColumns = createLockColumns({ userId, deviceId }, dependencies.clock.now());
        await transaction
            .updateTable('games')
            .set(lockColumns)
            .where('gameId', '=', gameId)
            .where('status', '!=', 'notStarted')
            .execute();
        return getStoredGame(transaction, teamId, gameId);
    });
    broadcastScorerLock(dependencies, game);
}

/** Does nothing unless `deviceId` holds the lock. */
export async function releaseScorerLock(
    dependencies: Dependencies,
    teamId: string,
    gameId: string,
    deviceId: string
): Promise<void> {
    const releasedGame = await changeStoredGame(dependencies.database, teamId, gameId, async (transaction, game) => {
        if (game.lock?.deviceId !== deviceId) return null;
        const lockColumns = createLockColumns(null, dependencies.clock.now());
        await transaction.updateTable('games').set(lockColumns).where('gameId', '=', gameId).execute();
        return { ...game, lock: null };
    });
    if (releasedGame) broadcastScorerLock(dependencies, releasedGame);
}
