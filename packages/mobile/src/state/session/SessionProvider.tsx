import { createApiClient, hasErrorCode, isUnreachableError, type ApiClient } from '@homestand/shared/api/client';
import { createContext, useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useDeviceServices } from '../../services/device/context';
import { setServerReachable } from '../../services/reachability';
import { clearCachedGames } from '../game/playSession';
import { clearDeviceNotifications } from '../notifications/deviceNotifications';
import { clearQueryCache } from '../queryClient';
import { loadSession, removeSession, saveSession, type StoredSession } from './sessionStorage';

interface SessionControls {
    /** Undefined until device storage has been read. */
    session: StoredSession | null | undefined;
    api: ApiClient;
    setSession(session: StoredSession): Promise<void>;
    /** Removes the session, the cached data and the reminders from the device. Queued entries stay. */
    clearSession(): Promise<void>;
}

const SessionContext = createContext<SessionControls | null>(null);

/** Binds `api` and `clearSession` to `token`. `clearDeviceData` runs at most once, so that a late 401 cannot end the next session. */
function createTokenControls(
    baseUrl: string,
    token: string | undefined,
    clearDeviceData: () => Promise<void>
): Pick<SessionControls, 'api' | 'clearSession'> {
    let clearPromise: Promise<void> | undefined;
    const clearSession = (): Promise<void> => (clearPromise ??= clearDeviceData());
    const api = createApiClient({
        baseUrl,
        token,
        onSettled(error) {
            setServerReachable(!isUnreachableError(error));
            if (hasErrorCode(error, 'UNAUTHENTICATED')) void clearSession();
        },
    });
    return { api, clearSession };
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
    const { apiUrl, secureStorage, notifier, clearCachedFiles } = useDeviceServices();
    const [session, setSessionState] = useState<StoredSession | null>();

    useEffect(() => {
        loadSession(secureStorage).then(setSessionState, () => setSessionState(null));
    }, [secureStorage]);

    const setSession = useCallback(
        async (nextSession: StoredSession) => {
            await saveSession(secureStorage, nextSession);
            setSessionState(nextSession);
        },
        [secureStorage]
    );

    const clearDeviceData = useCallback(async () => {
        setSessionState(null);
        await Promise.all([
            clearQueryCache(),
            clearCachedGames(),
            clearCachedFiles(),
            removeSession(secureStorage),
            clearDeviceNotifications(notifier),
        ]);
    }, [secureStorage, notifier, clearCachedFiles]);

    const token = session?.token;
    const tokenControls = useMemo(() => createTokenControls(apiUrl, token, clearDeviceData), [apiUrl, token, clearDeviceData]);

    const controls = useMemo(() => ({ session, setSession, ...tokenControls }), [session, setSession, tokenControls]);
    return <SessionContext value={controls}>{children}</SessionContext>;
}

export function useSessionControls(): SessionControls {
    return useRequiredContext(SessionContext, 'SessionContext');
}

export function useApi(): ApiClient {
    return useSessionControls().api;
}

/** For components below the signed-in layout. */
export function useSession(): StoredSession {
    const { session } = useSessionControls();
    if (!session) throw new Error('useSession was called while signed out');
    return session;
}
