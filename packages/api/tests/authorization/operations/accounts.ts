import { randomUUID } from 'node:crypto';
import { COACH, EVERYONE, MEMBERS, STAFF, USERS } from '../callers';

const teamSettings = { name: 'Falcons', ageGroup: '12U', timeZone: 'America/Denver' };
const device = { token: randomUUID(), platform: 'ios', prefs: { reminders: true, changes: true, media: false } };

export const accountOperations = {
    getHealth: { permits: EVERYONE },
    getSignInMethods: { permits: EVERYONE },
    signUp: { permits: EVERYONE, body: () => ({ displayName: 'Sam Ortiz', email: 'sam@homestand.test', password: 'long enough' }) },
    signIn: { permits: EVERYONE, body: ({ account: { email, password } }) => ({ email, password }) },
    requestPhoneCode: { permits: EVERYONE, body: ({ account: { phone } }) => ({ phone }) },
    verifyPhoneCode: {
        permits: EVERYONE,
        body: ({ account: { phone, phoneCode } }) => ({ phone, code: phoneCode, displayName: 'Sam Ortiz' }),
    },
    requestPasswordReset: { permits: EVERYONE, body: ({ account: { email } }) => ({ email }) },
    resetPassword: {
        permits: EVERYONE,
        body: ({ account: { email, resetCode } }) => ({ email, code: resetCode, password: 'another password' }),
    },

    signOut: { permits: USERS },
    getCurrentUser: { permits: USERS },
    updateCurrentUser: { permits: USERS, body: () => ({ displayName: 'Sam Ortiz' }) },
    deleteAccount: { permits: USERS, query: () => ({ uploads: 'delete' }), ownerConflictCode: 'TEAM_OWNER' },

    listNotifications: { permits: USERS, query: () => ({ cursor: 1000 }) },
    markNotificationsRead: { permits: USERS, body: () => ({ id: 'reminder-1' }) },
    getNotificationPreferences: { permits: USERS },
    registerDevice: { permits: USERS, body: () => device },
    getDeviceNotifications: { permits: USERS },
    sendAnnouncement: { permits: STAFF, body: () => ({ message: 'Running 15 minutes late', isUrgent: true }) },

    listTeams: { permits: USERS },
    createTeam: { permits: USERS, body: () => ({ ...teamSettings, seasonName: 'Fall' }) },
    joinTeam: { permits: USERS, body: ({ joinCode }) => ({ joinCode }) },
    getTeam: { permits: MEMBERS },
    updateTeam: { permits: STAFF, body: () => teamSettings },
    replaceJoinCode: { permits: STAFF },
    deleteTeam: { permits: COACH },

    listMembers: { permits: MEMBERS },
    setMemberRole: { permits: COACH, body: () => ({ role: 'assistant' }) },
    setMemberCanStream: { permits: STAFF, body: () => ({ canStream: true }) },
    removeMember: { permits: STAFF },
    leaveTeam: { permits: MEMBERS, ownerConflictCode: 'TEAM_OWNER' },
    transferOwnership: { permits: COACH, body: ({ ids: { userId } }) => ({ userId }) },
    linkPlayer: { permits: STAFF },
    unlinkPlayer: { permits: STAFF },
    requestPlayerLink: { permits: MEMBERS },
    withdrawPlayerLinkRequest: { permits: MEMBERS },
};
