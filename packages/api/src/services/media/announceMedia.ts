import type { Dependencies } from '../../dependencies';
import { notifyTeam } from '../notifications/notifyTeam';
import type { Media } from './mediaSchemas';

const NOTICE_INTERVAL_MS = 10 * 60_000;

type AnnouncedMedia = Pick<Media, 'id' | 'teamId' | 'uploaderId' | 'kind' | 'isHighlight' | 'caption'>;

/** One upsert decides, so exactly one of any number of concurrent callers on any server gets true. */
async function claimNotice({ database, clock }: Dependencies, teamId: string): Promise<boolean> {
    const notifiedAt = clock.now().toISOString();
    const intervalStart = new Date(Date.parse(notifiedAt) - NOTICE_INTERVAL_MS).toISOString();
    const claim = await database
        .insertInto('mediaNotices')
        .values({ teamId, notifiedAt })
        .onConflict((conflict) =>
            conflict.column('teamId').doUpdateSet({ notifiedAt }).where('mediaNotices.notifiedAt', '<=', intervalStart)
        )
        .returning('teamId')
        .executeTakeFirst();
    return claim !== undefined;
}

/** Refreshes the members' screens, and notifies them of a ready item unless they were notified within the interval. */
export async function announceMedia(dependencies: Dependencies, media: AnnouncedMedia): Promise<void> {
    const { id, teamId, uploaderId, caption } = media;
    dependencies.realtime.emit(`team:${teamId}`, 'team:changed', { teamId });
    if (!(await claimNotice(dependencies, teamId))) return;

    const team = await dependencies.database.selectFrom('teams').select('name').where('id', '=', teamId).executeTakeFirstOrThrow();
    const title = `New ${team.name} ${media.isHighlight ? 'highlight' : media.kind}`;
    const body = caption || 'Tap to take a look.';
    await notifyTeam(dependencies, { teamId, category: 'media', title, body, path: `/media/${id}` }, uploaderId);
}
