import type { Dependencies } from '../../src/dependencies';
import { seedGames } from './games';
import { seedLineups } from './lineups';
import { seedMedia } from './media';
import { seedNotifications } from './notifications';
import { seedSchedule } from './schedule';
import { seedTeam } from './team';
import { seedWatchLinks } from './watchLinks';

/** Seeds the demo team through the real services, unless the database already has a user. */
export async function seedDemo(dependencies: Dependencies): Promise<void> {
    if (await dependencies.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
    const demo = await seedTeam(dependencies);
    for (const seedArea of [seedGames, seedSchedule, seedLineups, seedWatchLinks, seedMedia, seedNotifications]) {
        await seedArea(demo);
    }
}
