import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { createPlayStorage } from '@homestand/shared/sync/playStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { waitFor } from '@testing-library/react-native';
import storage100 from '../../../dev/testing/fixtures/storage-1.0.0.json';
import { getLineupDraftState, loadLineupDrafts } from '../lineups/lineupDrafts';
import { syncDeviceNotifications } from '../notifications/deviceNotifications';
import { registerDevice } from '../notifications/registerDevice';
import { persistOptions, queryClient } from '../queryClient';
import { loadSession } from '../session/sessionStorage';
import { TEAM_LIST_KEY } from '../teams/teamQuery';
import { loadUploads } from '../uploads/uploadStorage';

// Every AsyncStorage key of each released version. A snapshot is never edited: a later version must migrate it.
describe.each([['1.0.0', storage100]])('the storage of version %s', (_version, snapshot) => {
    let session;

    beforeEach(async () => {
        await AsyncStorage.clear();
        await AsyncStorage.multiSet(Object.entries(snapshot));
        session = await loadSession({ getItem: async () => 'token' });
    });

    test('keeps the user signed in to their team', async () => {
        await persistQueryClientRestore({ ...persistOptions, queryClient });
        expect(session.user.displayName).toBe('Dana Reyes');
        expect(queryClient.getQueryData(TEAM_LIST_KEY)).toMatchObject([{ id: session.teamId, name: 'Hawks' }]);
    });

    test('replays a game and keeps its unsent plays', async () => {
        const [game] = await createPlayStorage(AsyncStorage, session.user.id).loadGames();
        expect([game.log.events.length, game.log.state.status, countUnsentEvents(game)]).toEqual([9, 'live', 3]);
    });

    test('keeps an unsent lineup', async () => {
        const unloadDrafts = loadLineupDrafts(session.user.id);
        await waitFor(() => expect(getLineupDraftState().userId).toBe(session.user.id));
        const [{ base, lineup }] = Object.values(getLineupDraftState().drafts);
        unloadDrafts();
        expect(lineup.battingOrder).toEqual([...base.battingOrder].reverse());
    });

    test('keeps a queued upload', async () => {
        expect(await loadUploads(session.user.id)).toMatchObject([{ kind: 'photo', details: { caption: 'Safe at home' } }]);
    });

    test('keeps the device token', async () => {
        const api = { PUT: jest.fn() };
        await registerDevice(api);
        expect(api.PUT.mock.calls[0][1].body.token).toBe(snapshot['notifications.deviceToken']);
    });

    test('does not show a notification again', async () => {
        const notifier = { getPermission: async () => 'granted', showNotification: jest.fn(), setBadgeCount: jest.fn() };
        const data = { alerts: [{ id: 'announcement-1' }], reminders: [], unreadCount: 1 };
        await syncDeviceNotifications({ GET: async () => ({ data }) }, notifier);
        expect(notifier.showNotification).not.toHaveBeenCalled();
    });
});
