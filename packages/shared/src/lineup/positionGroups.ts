import { FIELD_POSITIONS, type FieldPosition } from '../roster/positions';

/** The pitcher and the catcher count as infielders. */
export function isInfieldPosition(position: FieldPosition): boolean {
    return position !== 'LF' && position !== 'CF' && position !== 'RF' && position !== 'SF';
}

export function getFieldPositions(fielderCount: number): FieldPosition[] {
    return FIELD_POSITIONS.slice(0, fielderCount);
}
