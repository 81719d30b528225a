// The specification's roles. `parent` is linked to the fixture's player and added its photo and album.
// `streamingParent` has canStream and is neither linked nor an author. `coach` owns the team.

export const COACH = ['coach'];
export const STAFF = [...COACH, 'assistant'];
export const STAFF_AND_OWN_FAMILY = [...STAFF, 'parent'];
export const BROADCASTERS = [...STAFF, 'streamingParent'];
export const MEMBERS = [...STAFF, 'parent', 'streamingParent'];
export const USERS = [...MEMBERS, 'nonMember'];
export const EVERYONE = [...USERS, 'anonymous'];

/** A non-member gets 404, so that a refusal does not confirm that the team exists. */
export function getRefusalStatus(caller) {
    return { anonymous: 401, nonMember: 404 }[caller] ?? 403;
}
