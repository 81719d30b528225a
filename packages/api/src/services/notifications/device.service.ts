import type { DeviceInput, NotificationPreferences } from '@homestand/shared/schemas/notification';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';

const DEFAULT_PREFERENCES: NotificationPreferences = { reminders: true, changes: true, media: true };

/** All of a user's device tokens hold the same preferences. */
export async function getPreferences(database: Database, userId: string): Promise<NotificationPreferences> {
    const device = await database
        .selectFrom('deviceTokens')
        .select('prefs')
        .where('userId', '=', userId)
        .limit(1)
        .$narrowType<{ prefs: NotificationPreferences }>()
        .executeTakeFirst();
    return device?.prefs ?? DEFAULT_PREFERENCES;
}

export async function registerDevice(
    { database, pushGateway }: Dependencies,
    userId: string,
    { prefs, ...device }: DeviceInput
): Promise<void> {
    await pushGateway.register({ ...device, userId });
    if (prefs) await database.updateTable('deviceTokens').set({ prefs }).where('userId', '=', userId).execute();
}
