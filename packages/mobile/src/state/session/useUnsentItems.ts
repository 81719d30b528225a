import { formatCount } from '@homestand/shared/format/count';
import { formatList } from '@homestand/shared/format/list';
import { selectUnsentEntryCount } from '../game/gameSlice';
import { useUnsentLineupCount } from '../lineups/lineupDrafts';
import { useAppSelector } from '../store';
import { selectUnsentUploadCount } from '../uploads/uploadsSlice';

/** Names what this phone has not sent yet, such as "3 scoring entries and 1 upload". Empty when everything is sent. */
export function useUnsentItems(): string {
    const queues: [count: number, singular: string, plural?: string][] = [
        [useAppSelector(selectUnsentEntryCount), 'scoring entry', 'scoring entries'],
        [useUnsentLineupCount(), 'lineup'],
        [useAppSelector(selectUnsentUploadCount), 'upload'],
    ];
    return formatList(queues.filter(([count]) => count > 0).map((queue) => formatCount(...queue)));
}
