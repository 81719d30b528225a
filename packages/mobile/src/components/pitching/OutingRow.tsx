import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import { formatPitchCount } from '@homestand/shared/pitching/describeAvailability';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useDeleteOutsideOuting } from '../../state/pitching/pitchingQueries';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export function OutingRow({ outing, canEdit }: { outing: Schemas['Outing']; canEdit: boolean }): ReactNode {
    const confirm = useConfirm();
    const showError = useErrorToast();
    const deleteOuting = useDeleteOutsideOuting(outing.playerId);
    const pitches = formatPitchCount(outing.pitchCount);
    const date = formatDate(outing.date, 'UTC');
    const source = outing.isOutside ? `for ${outing.teamName || 'another team'}` : `against ${outing.teamName}`;

    async function confirmRemoval(): Promise<void> {
        const message = `The ${pitches} ${source} on ${date} will no longer count toward rest.`;
        if (await confirm({ title: 'Remove these pitches?', message, confirmLabel: 'Remove', isDestructive: true })) {
            deleteOuting.mutate(outing.sourceId, { onError: showError });
        }
    }

    const removeButton = <IconButton icon="trash-can-outline" label={`Remove ${pitches} on ${date}`} onPress={confirmRemoval} />;
    return (
        <ListRow
            icon="baseball"
            title={pitches}
            subtitle={`${date} ${source}`}
            trailing={outing.isOutside && canEdit && removeButton}
        />
    );
}
