import type { Defense, FieldPosition } from '../roster/positions';
import { findPosition } from '../scoring/gameQueries';
import { getFieldPositions } from './positionGroups';

interface DefenseSize {
    inningCount: number;
    fielderCount: number;
}

/** Returns exactly `inningCount` innings, without the positions that `fielderCount` leaves out. */
export function resizeDefense(defense: readonly Defense[], { inningCount, fielderCount }: DefenseSize): Defense[] {
    const positions: readonly string[] = getFieldPositions(fielderCount);
    return Array.from({ length: inningCount }, (_, inningIndex) =>
        Object.fromEntries(Object.entries(defense[inningIndex] ?? {}).filter(([position]) => positions.includes(position)))
    );
}

export function isInningEmpty(inningDefense: Defense = {}): boolean {
    return Object.keys(inningDefense).length === 0;
}

export function replaceInning(defense: readonly Defense[], inningIndex: number, inningDefense: Defense): Defense[] {
    return defense.map((otherDefense, index) => (index === inningIndex ? inningDefense : otherDefense));
}

/** Empties the slot if `playerId` is undefined. */
export function setSlot(inningDefense: Defense, position: FieldPosition, playerId: string | undefined): Defense {
    return Object.fromEntries(
        Object.entries({ ...inningDefense, [position]: playerId }).filter(([, slotPlayerId]) => slotPlayerId)
    );
}

function swapSlots(inningDefense: Defense, first: FieldPosition, second: FieldPosition): Defense {
    return setSlot(setSlot(inningDefense, first, inningDefense[second]), second, inningDefense[first]);
}

/** A player who already has a position in this inning trades it with the holder of `position`. */
export function assignPlayer(inningDefense: Defense, position: FieldPosition, playerId: string): Defense {
    const previousPosition = findPosition(inningDefense, playerId);
    return previousPosition ? swapSlots(inningDefense, previousPosition, position) : setSlot(inningDefense, position, playerId);
}
