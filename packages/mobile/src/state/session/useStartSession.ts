import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { useSessionControls } from './SessionProvider';

/** Returns a function that stores the session which `request` answers with. The app then shows the team picker. */
export function useStartSession(): (request: Promise<{ data?: Schemas['Session'] }>) => Promise<void> {
    const { setSession } = useSessionControls();
    return async (request) => setSession({ ...(await readData(request)), teamId: null });
}
