import { getButton } from './app';

/** Submits the event form and waits for the event's screen. */
export async function saveEvent(page) {
    await getButton(page, 'Save event').click();
    await getButton(page, 'Edit event').waitFor();
}
