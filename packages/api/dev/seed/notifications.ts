import type { DemoTeam } from './team';

export async function seedNotifications(_demo: DemoTeam): Promise<void> {}
