import type { DemoTeam } from './team';

export async function seedGames(_demo: DemoTeam): Promise<void> {}
