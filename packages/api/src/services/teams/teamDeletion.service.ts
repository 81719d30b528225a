import type { Dependencies } from '../../dependencies';

/** Deletes the team's rows by cascade, which also queues the removal of its media files, and closes its sockets. */
export async function deleteTeam({ database, realtime }: Dependencies, teamId: string): Promise<void> {
    const watchLinks = await database.selectFrom('watchLinks').select('id').where('teamId', '=', teamId).execute();
    await database.deleteFrom('teams').where('id', '=', teamId).execute();

    realtime.disconnectRoom(`team:${teamId}`);
    for (const { id } of watchLinks) realtime.disconnectRoom(`watchLink:${id}`);
}
