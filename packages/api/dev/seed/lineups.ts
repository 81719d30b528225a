import type { DemoTeam } from './team';

export async function seedLineups(_demo: DemoTeam): Promise<void> {}
