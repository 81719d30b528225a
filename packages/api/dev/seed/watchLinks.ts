import type { DemoTeam } from './team';

export async function seedWatchLinks(_demo: DemoTeam): Promise<void> {}
