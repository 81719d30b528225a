import { isStaffRole } from '@homestand/shared/roster/roles';
import { ApiError } from '../../errors';
import type { MemberActor } from '../actors';

/** Staff change every item and album. A parent changes only those that they added. */
export function canActorEdit({ role, userId }: MemberActor, authorId: string | null): boolean {
    return isStaffRole(role) || userId === authorId;
}

export function assertCanEdit({ id, canEdit }: { id: string; canEdit: boolean }): void {
    if (!canEdit) throw new ApiError(403, 'FORBIDDEN', `only staff or the author may change id=${id}`);
}
