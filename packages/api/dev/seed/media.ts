import type { DemoTeam } from './team';

export async function seedMedia(_demo: DemoTeam): Promise<void> {}
