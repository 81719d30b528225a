import { createWatchLink } from '../../src/services/watch/watchLink.service';
import type { DemoTeam } from './team';

export async function seedWatchLinks({ dependencies, coach, today }: DemoTeam): Promise<void> {
    await createWatchLink(dependencies, coach, { gameId: null, expiresAt: today.plus({ days: 90 }).toISO() });
}
