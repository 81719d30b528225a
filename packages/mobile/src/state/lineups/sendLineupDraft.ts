import { hasErrorCode, readData, RequestError, isUnreachableError, type ApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { mergeLineups } from '@homestand/shared/lineup/mergeLineups';
import type { QueryClient } from '@tanstack/react-query';
import { getLineupDraftState, setLineupDraft, type LineupDraft } from './lineupDrafts';
import { cacheSavedLineup } from './lineupQueries';

interface DraftSender {
    api: ApiClient;
    queryClient: QueryClient;
    showMessage: (message: string) => void;
    /** An open lineup shows its conflicts itself. */
    isLineupOpen: (eventId: string) => boolean;
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export function isSendable({ conflicts, isRefused }: LineupDraft): boolean {
    return conflicts.length === 0 && !isRefused;
}

function isRefusal(error: unknown): boolean {
    if (!(error instanceof RequestError) || isUnreachableError(error)) return false;
    return error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}

/** Returns the current state of `sentDraft`, which can have been edited or discarded during the request. */
function findCurrentDraft(sentDraft: LineupDraft): LineupDraft | undefined {
    return Object.values(getLineupDraftState().drafts).find(({ id }) => id === sentDraft.id);
}

function handleSendError({ showMessage, isLineupOpen }: DraftSender, draft: LineupDraft, error: unknown): void {
    const { eventId } = draft.base;
    if (hasErrorCode(error, 'LINEUP_CONFLICT')) {
        const remote = error.details.lineup as Schemas['GameLineup'];
        const { lineup, conflicts } = mergeLineups(draft.base, draft.lineup, remote);
        setLineupDraft(eventId, { ...draft, base: remote, lineup, conflicts });
        if (conflicts.length > 0 && isLineupOpen(eventId)) return;
        const outcome = conflicts.length > 0 ? 'Open it to choose what to keep.' : 'Both of your changes are kept.';
        showMessage(`${remote.editorName ?? 'Another coach'} also changed the lineup. ${outcome}`);
    } else if (hasErrorCode(error, 'NOT_FOUND')) {
        setLineupDraft(eventId, null);
        showMessage('A lineup wasn’t saved because its game isn’t on your schedule anymore.');
    } else if (isRefusal(error)) {
        setLineupDraft(eventId, { ...draft, isRefused: true });
        showMessage('Your lineup changes couldn’t be saved for the team.');
    }
}

/** Sends one draft. After a network or server failure, the draft stays as it is for the next attempt. */
export async function sendLineupDraft(sender: DraftSender, sentDraft: LineupDraft): Promise<void> {
    const { id: draftId, teamId, base, lineup } = sentDraft;
    const { eventId } = base;
    try {
        const body = { ...lineup, baseVersion: base.version, draftId };
        const savedLineup = await readData(
            sender.api.PUT('/teams/{teamId}/events/{eventId}/lineup', { params: { path: { teamId, eventId } }, body })
        );
        if (findCurrentDraft(sentDraft)) await cacheSavedLineup(sender.queryClient, teamId, savedLineup);
        const draft = findCurrentDraft(sentDraft);
        if (draft) setLineupDraft(eventId, draft.lineup === lineup ? null : { ...draft, base: savedLineup });
    } catch (error) {
        const draft = findCurrentDraft(sentDraft);
        if (draft) handleSendError(sender, draft, error);
    }
}
