import { useState, type ReactNode } from 'react';
import { setLineupDraft, useLineupDraftState } from '../../state/lineups/lineupDrafts';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { Notice } from '../common/Notice';
import { ConflictSheet } from './ConflictSheet';

/** Says why this device's edits have not reached the team. */
export function DraftNotice({ editor }: { editor: LineupEditor }): ReactNode {
    const { drafts, hasStorageError } = useLineupDraftState();
    const [isComparing, setIsComparing] = useState(false);
    const draft = drafts[editor.event.id];
    if (!draft) return null;

    const [conflict] = draft.conflicts;
    if (conflict !== undefined) {
        return (
            <>
                <Notice
                    message={`${draft.base.editorName ?? 'Another coach'} changed this lineup while you were editing. Both versions are kept until you choose.`}
                    action={{ label: 'Compare', onPress: () => setIsComparing(true) }}
                />
                {isComparing && (
                    <ConflictSheet draft={draft} part={conflict} getName={editor.getName} onClose={() => setIsComparing(false)} />
                )}
            </>
        );
    }
    if (draft.isRefused) {
        const action = { label: 'Discard', onPress: () => setLineupDraft(editor.event.id, null) };
        return (
            <Notice
                tone="danger"
                message="These changes are only on this phone. They couldn’t be saved for the team."
                action={action}
            />
        );
    }
    return (
        hasStorageError && (
            <Notice tone="danger" message="This phone couldn’t store your changes. Keep the app open until they’re saved." />
        )
    );
}
