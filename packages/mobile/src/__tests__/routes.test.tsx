import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { DeviceServicesContext } from '../services/device/context';
import { nativeServices } from '../services/native';
import { clearQueryCache } from '../state/queryClient';
import { saveSession } from '../state/session/sessionStorage';

jest.mock('../services/native/apiUrl', () => ({ getApiUrl: () => 'https://homestand.test' }));
jest.mock('@homestand/shared/realtime/connection', () => ({
    ...jest.requireActual('@homestand/shared/realtime/connection'),
    openConnection: () => ({ retry: jest.fn(), close: jest.fn() }),
}));
// jest-expo has no working mock of these native modules.
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'token', setItemAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: async () => ({ granted: false }) } }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webrtc', () => ({}));

const APP_DIRECTORY = path.join(__dirname, '../../app');
const ID = '00000000-0000-4000-8000-000000000001';
const TEAM = {
    id: ID,
    name: 'Hawks',
    ageGroup: '10U',
    timeZone: 'America/Chicago',
    ownerId: ID,
    joinCode: 'ABC234',
    seasonId: ID,
    seasonName: 'Spring',
    role: 'coach',
    canStream: true,
    linkedPlayerIds: [],
};
const PLAYER = {
    id: ID,
    firstName: 'Maya',
    lastInitial: 'R',
    jersey: 0,
    primaryPos: 'SS',
    secondaryPos: null,
    bats: 'R',
    throws: 'R',
    birthYear: null,
    notes: '',
    archived: false,
};
const EVENT = {
    id: ID,
    seasonId: ID,
    type: 'game',
    title: '',
    start: '2027-04-17T22:30:00.000Z',
    end: '2027-04-18T00:30:00.000Z',
    arrivalMinutes: null,
    seriesId: null,
    location: null,
    opponent: 'Owls',
    competitionId: null,
    competitionName: null,
    homeAway: 'home',
    status: 'scheduled',
    cancellationReason: '',
    notes: '',
};
/** A request for any other path fails, so the screens that need it render their offline state. */
const RESPONSE_BODIES = {
    '/teams': [TEAM],
    [`/teams/${ID}/players`]: [PLAYER],
    [`/teams/${ID}/events`]: [EVENT],
    [`/teams/${ID}/events/${ID}`]: EVENT,
    [`/teams/${ID}/games`]: [],
};

function listRouteUrls(group) {
    return getMockContext(APP_DIRECTORY)
        .keys()
        .filter((file) => file.startsWith(`./${group}/`) && !file.endsWith('_layout.tsx'))
        .map((file) => file.replace(/^\.|\/\(.+?\)|(\/index)?\.tsx$/g, '') || '/');
}

/** Mounts the app on the native services. Returns the URL with its parameters filled in. */
async function renderApp(routeUrl) {
    const initialUrl = routeUrl.replace(/\[\w+\]/g, ID);
    renderRouter(APP_DIRECTORY, {
        initialUrl,
        wrapper: ({ children }) => <DeviceServicesContext value={nativeServices}>{children}</DeviceServicesContext>,
    });
    // Fonts and storage, the team list and the screen's own queries load in sequence.
    for (let stage = 0; stage < 4; stage += 1) await act(() => jest.advanceTimersByTimeAsync(100));
    return initialUrl;
}

beforeEach(async () => {
    await clearQueryCache();
    await AsyncStorage.clear();
    jest.spyOn(console, 'error').mockClear();
    global.fetch = async ({ url }) => {
        const body = RESPONSE_BODIES[new URL(url).pathname];
        if (!body) throw new Error(`url=${url} has no stubbed response`);
        return new Response(JSON.stringify(body));
    };
});

test.each(listRouteUrls('(auth)'))('mounts %s when signed out', async (routeUrl) => {
    const expectedPathname = await renderApp(routeUrl);
    expect(console.error).not.toHaveBeenCalled();
    expect(screen).toHavePathname(expectedPathname);
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
});

test.each(listRouteUrls('(signed-in)'))('mounts %s for a coach', async (routeUrl) => {
    const user = { id: ID, displayName: 'Dana', email: 'dana@homestand.test', phone: null };
    await saveSession(nativeServices.secureStorage, { token: 'token', user, teamId: ID });
    const expectedPathname = await renderApp(routeUrl);
    expect(console.error).not.toHaveBeenCalled();
    expect(screen).toHavePathname(expectedPathname);
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
});
