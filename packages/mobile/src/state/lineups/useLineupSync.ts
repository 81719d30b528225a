import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useToast } from '../../hooks/useToast';
import { useIsServerReachable } from '../../services/reachability';
import { useApi, useSession } from '../session/SessionProvider';
import { loadLineupDrafts, useLineupDraftState } from './lineupDrafts';
import { isSendable, sendLineupDraft } from './sendLineupDraft';

/** Joins a quick run of taps into one request. */
const DEBOUNCE_MS = 400;
const RETRY_INTERVAL_MS = 3_000;

/** Loads the signed-in user's lineup drafts and sends them until the server has each one. */
export function useLineupSync(): void {
    const userId = useSession().user.id;
    const api = useApi();
    const queryClient = useQueryClient();
    const showMessage = useToast();
    const isServerReachable = useIsServerReachable();
    const { drafts } = useLineupDraftState();
    const isSending = useRef(false);
    const pathname = usePathname();
    const getPathname = useEffectEvent(() => pathname);

    useEffect(() => loadLineupDrafts(userId), [userId]);

    useEffect(() => {
        const sendableDrafts = Object.values(drafts).filter(isSendable);
        if (sendableDrafts.length === 0) return;

        const isLineupOpen = (eventId: string): boolean => getPathname() === `/game/${eventId}/lineup`;
        const sender = { api, queryClient, showMessage, isLineupOpen };

        async function sendDrafts(): Promise<void> {
            if (isSending.current) return;
            isSending.current = true;
            await Promise.all(sendableDrafts.map((draft) => sendLineupDraft(sender, draft)));
            isSending.current = false;
        }

        const debounceTimer = setTimeout(sendDrafts, DEBOUNCE_MS);
        const retryTimer = setInterval(sendDrafts, RETRY_INTERVAL_MS);
        return () => {
            clearTimeout(debounceTimer);
            clearInterval(retryTimer);
        };
        // A change of `isServerReachable` restarts the timers, so that drafts go out as soon as the signal returns.
    }, [drafts, isServerReachable, api, queryClient, showMessage]);
}
