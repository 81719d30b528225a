import { eventInputSchema } from '@homestand/shared/schemas/event';
import { createEvent } from '../../src/services/schedule/event.service';
import type { DemoTeam } from './team';

export async function seedSchedule({ dependencies, coach, today }: DemoTeam): Promise<void> {
    const start = today.plus({ days: 3 }).set({ hour: 10 });
    const input = {
        type: 'game',
        opponent: 'Otters',
        homeAway: 'home',
        start: start.toISO(),
        end: start.plus({ hours: 2 }).toISO(),
    };
    await createEvent(dependencies, coach, eventInputSchema.parse(input));
}
