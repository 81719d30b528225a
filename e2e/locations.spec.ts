import { callApi, createCoach, createEvent } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, getButton, getField, getText, openApp, test } from './support/app';
import { holdRequests } from './support/requests';
import { saveEvent } from './support/schedule';

const PIN = { latitude: 30.2669, longitude: -97.7729 };
const PINNED_LOCATION = { name: 'Zilker Park', address: '2100 Barton Springs Rd', lat: PIN.latitude, lng: PIN.longitude };
const TYPED_ADDRESS = '3300 Palm Valley Blvd, Round Rock, TX 78665';
const TOWN_PIN = { lat: expect.closeTo(30.5, 0), lng: expect.closeTo(-97.6, 0), isApproximate: true };
/** A database's first search imports the towns. */
const FIRST_SEARCH_OPTIONS = { timeout: 60_000 };

test.describe.configure({ mode: 'parallel' });

/** Taps Directions and returns the destination that the maps app is given. */
async function readDestination(page) {
    await page.evaluate(() => {
        window.open = (url) => void (window.openedUrl = url);
    });
    await getButton(page, 'Directions').click();
    return new URL(await page.evaluate(() => window.openedUrl)).searchParams.get('daddr');
}

async function addField(page, name) {
    await getButton(page, 'Choose a location').click();
    await getButton(page, /Add a field/).click();
    await getField(page, 'Field name').fill(name);
}

/** Types `TYPED_ADDRESS` and taps `buttonName` while the lookup of its town is pending. */
async function saveDuringTownLookup(page, coach, buttonName) {
    await callApi(coach, 'GET', `${coach.teamPath}/places?text=78665`);
    const releaseRequests = await holdRequests(page, `${API_URL}/teams/*/places?text=78665`);
    await getField(page, 'Address').fill(TYPED_ADDRESS);
    await getButton(page, buttonName).click();
    releaseRequests();
}

test('a field is pinned with the coach’s position and saved for next time', async ({ createPage }) => {
    const page = await createPage({ permissions: ['geolocation'], geolocation: PIN });
    await openApp(page, await createCoach(), '/event/new?type=practice');
    await addField(page, 'Back diamond');
    await getButton(page, 'Use my location').click();
    await page.getByRole('img', { name: 'Map of Back diamond' }).waitFor();
    await getButton(page, 'Save field').click();
    await getText(page, 'Back diamond is saved for next time.').waitFor();

    await page.reload();
    await getButton(page, 'Choose a location').click();
    await getButton(page, /^Back diamond/).click();
    await expect(page.getByTestId(`map:${PIN.latitude},${PIN.longitude}`)).toBeVisible();
});

test('with location permission denied, a typed search still finds a town', async ({ page }) => {
    await openApp(page, await createCoach(), '/event/new?type=practice');
    await getButton(page, 'Choose a location').click();
    await getField(page, 'Search locations').fill('r');
    await getButton(page, 'Nearest first').click();
    await getText(page, /^Location is off/).waitFor();
    await getField(page, 'Search locations').fill('round rock');
    await expect(getButton(page, /Round Rock, TX/)).toBeVisible(FIRST_SEARCH_OPTIONS);
});

test('a typed address gets an approximate pin, and directions use the address', async ({ page }) => {
    await openApp(page, await createCoach(), '/event/new?type=practice');
    await addField(page, 'Old Settlers Park');
    await getField(page, 'Address').fill(TYPED_ADDRESS);
    await getText(page, /^The pin marks the town/).waitFor(FIRST_SEARCH_OPTIONS);
    await saveEvent(page);
    expect(await readDestination(page)).toBe(TYPED_ADDRESS);
});

test('an event that is saved during the town lookup has a map', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/event/new?type=practice');
    await addField(page, 'Old Settlers Park');
    await saveDuringTownLookup(page, coach, 'Save event');
    await getButton(page, 'Edit event').waitFor();
    await expect(page.getByRole('img', { name: 'Map of Old Settlers Park' })).toBeVisible();
});

test('an edit that is saved during the town lookup moves the pin to the new town', async ({ page }) => {
    const coach = await createCoach();
    const location = {
        name: 'Home field',
        address: 'Springfield, IL',
        lat: 39.8,
        lng: -89.65,
        placeId: 'town-1',
        isApproximate: true,
    };
    const event = await createEvent(coach, { location });
    await openApp(page, coach, `/event/${event.id}/edit`);
    await saveDuringTownLookup(page, coach, 'Save event');
    await expect.poll(() => callApi(coach, 'GET', `${coach.teamPath}/events/${event.id}`)).toMatchObject({ location: TOWN_PIN });
});

test('a field that is saved during the town lookup has the town’s pin', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/event/new?type=practice');
    await addField(page, 'Old Settlers Park');
    await saveDuringTownLookup(page, coach, 'Save field');
    await expect.poll(() => callApi(coach, 'GET', `${coach.teamPath}/places`)).toMatchObject([{ location: TOWN_PIN }]);
});

test('a changed address replaces the exact pin of the previous one in directions', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach, { location: PINNED_LOCATION });
    await openApp(page, coach, `/event/${event.id}`);
    await getButton(page, 'Edit event').click();
    await getField(page, 'Address').fill('400 Riverside Dr');
    await saveEvent(page);
    expect(await readDestination(page)).toBe('400 Riverside Dr');
});

test('a location is changed without removing it first', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach, { location: PINNED_LOCATION });
    await openApp(page, coach, `/event/${event.id}/edit`);
    await getButton(page, 'Change location').click();
    await getField(page, 'Search locations').fill('Back diamond');
    await getButton(page, /^Add “Back diamond”/).click();
    await expect(getField(page, 'Field name')).toHaveValue('Back diamond');
    await expect(getField(page, 'Address')).toBeEmpty();
});

test('another event’s location is offered without saving it first', async ({ page }) => {
    const coach = await createCoach();
    await createEvent(coach, { location: PINNED_LOCATION });
    await openApp(page, coach, '/event/new?type=practice');
    await getButton(page, 'Choose a location').click();
    await getButton(page, /^Zilker Park/).click();
    await expect(getField(page, 'Address')).toHaveValue(PINNED_LOCATION.address);
});

test('an imported address without coordinates shows the map of its town', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach, { location: { name: 'Old Settlers Park', address: TYPED_ADDRESS } });
    await openApp(page, coach, `/event/${event.id}`);
    await expect(page.getByTestId(/^map:30\.\d+,-97\./)).toBeVisible(FIRST_SEARCH_OPTIONS);
});
