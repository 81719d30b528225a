import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { createPlayStorage } from '@homestand/shared/sync/playStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { renderHook, waitFor } from '@testing-library/react-native';
import storage100 from '../../../dev/testing/fixtures/storage-1.0.0.json';
import { useSunlightMode } from '../../components/live/useSunlightMode';
import { loadDeviceId, loadDeviceToken } from '../installationIds';
import { getLineupDraftState, loadLineupDrafts } from '../lineups/lineupDrafts';
import { syncDeviceNotifications } from '../notifications/deviceNotifications';
import { persistOptions, queryClient } from '../queryClient';
import { loadSession } from '../session/sessionStorage';
import { TEAM_LIST_KEY } from '../teams/teamQuery';
import { loadUploads } from '../uploads/uploadStorage';

/** Runs a sync at `snapshot`'s capture time in which the server has `alerts` and no reminders. Returns the notifier. */
async function syncNotifications(snapshot, alerts) {
    const notifier = {
        getPermission: async () => 'granted',
        showNotification: jest.fn(),
        cancelReminder: jest.fn(),
        setBadgeCount: jest.fn(),
    };
    const clock = jest.spyOn(Date, 'now').mockReturnValue(JSON.parse(snapshot.queryCache).timestamp);
    await syncDeviceNotifications({ GET: async () => ({ data: { alerts, reminders: [], unreadCount: 1 } }) }, notifier);
    clock.mockRestore();
    return notifier;
}

// One snapshot for each released version, from `npm run capture:fixtures`. It is never edited: a later version must migrate it.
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
        expect([game.log.events.length, game.log.state.status, countUnsentEvents(game)]).toEqual([5, 'live', 3]);
    });

    test('keeps an unsent lineup', async () => {
        const unloadDrafts = loadLineupDrafts(session.user.id);
        await waitFor(() => expect(getLineupDraftState().userId).toBe(session.user.id));
        const [{ base, lineup }] = Object.values(getLineupDraftState().drafts);
        unloadDrafts();
        expect(lineup.defense[0]).toEqual({ P: base.battingOrder[2] });
    });

    test('keeps a queued upload', async () => {
        expect(await loadUploads(session.user.id)).toMatchObject([{ kind: 'photo', details: { caption: 'Safe at home' } }]);
    });

    test("keeps the installation's ids", async () => {
        expect([await loadDeviceId(), await loadDeviceToken()]).toEqual([snapshot.deviceId, snapshot['notifications.deviceToken']]);
    });

    test('keeps the sunlight screen on', async () => {
        const { result } = renderHook(useSunlightMode);
        await waitFor(() => expect(result.current.isSunlightMode).toBe(true));
    });

    test('does not show a notification again', async () => {
        const [id] = JSON.parse(snapshot['notifications.delivery']).shownIds;
        expect((await syncNotifications(snapshot, [{ id }])).showNotification).not.toHaveBeenCalled();
    });

    test('cancels a scheduled reminder that the server no longer has', async () => {
        expect((await syncNotifications(snapshot, [])).cancelReminder).toHaveBeenCalledTimes(1);
    });
});
