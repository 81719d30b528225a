import type { Location, Place } from '@homestand/shared/schemas/location';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { SavedLocations } from '../../database/schema.generated';
import { ApiError, createNotFoundError } from '../../errors';

const MAXIMUM_SAVED_LOCATION_COUNT = 100;

export function convertSavedLocation({ id, teamId, ...location }: Selectable<SavedLocations>): Place {
    return { id, kind: 'saved', location: { ...location, placeId: `saved:${id}` } };
}

/** Replaces the team's saved location of the same name. Events keep their own copy of a location. */
export function saveLocation(database: Database, teamId: string, location: Location): Promise<Place> {
    const { name, address, lat, lng, isApproximate = false } = location;
    const fields = { name, address, lat, lng, isApproximate };
    return database.transaction().execute(async (transaction) => {
        const row = await transaction
            .insertInto('savedLocations')
            .values({ ...fields, teamId })
            .onConflict((conflict) => conflict.expression(sql`team_id, lower(name)`).doUpdateSet(fields))
            .returningAll()
            .executeTakeFirstOrThrow();
        const rows = await transaction.selectFrom('savedLocations').select('id').where('teamId', '=', teamId).execute();
        if (rows.length > MAXIMUM_SAVED_LOCATION_COUNT) {
            throw new ApiError(409, 'TOO_MANY_LOCATIONS', `teamId=${teamId} has ${MAXIMUM_SAVED_LOCATION_COUNT} saved locations`);
        }
        return convertSavedLocation(row);
    });
}

export async function deleteSavedLocation(database: Database, teamId: string, locationId: string): Promise<void> {
    await database
        .deleteFrom('savedLocations')
        .where('teamId', '=', teamId)
        .where('id', '=', locationId)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError('locationId', locationId));
}
