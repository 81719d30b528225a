import type { Participant } from '../schemas/playEvent';
import type { TeamState } from './gameState';

/** Copies only the public fields, so that a roster player's private fields never enter the log. */
export function createParticipant({ id, firstName, lastInitial, jersey }: Participant): Participant {
    return { id, firstName, lastInitial, jersey };
}

/** Returns the team's next unused "Batter 3" or "Pitcher 2". Its id is not a UUID. */
export function createPlaceholder(
    team: Pick<TeamState, 'isOurs' | 'players'>,
    role: 'Batter' | 'Pitcher',
    minimumNumber: number = 1
): Participant {
    const idPrefix = `${team.isOurs ? 'our' : 'opponent'}-${role.toLowerCase()}-`;
    const playerIds = new Set(team.players.map((player) => player.id));
    let number = minimumNumber;
    while (playerIds.has(`${idPrefix}${number}`)) number += 1;
    return { id: `${idPrefix}${number}`, firstName: `${role} ${number}`, lastInitial: '', jersey: null };
}

export function isPlaceholderId(playerId: string): boolean {
    return /^(our|opponent)-(batter|pitcher)-\d+$/.test(playerId);
}
