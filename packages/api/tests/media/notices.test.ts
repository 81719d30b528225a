import { createDatabase, createPool } from '../../src/database/connection';
import { processMedia } from '../../src/services/media/processing.service';
import { createTestTeam } from '../support/factories';
import { createTestMedia, postMedia } from '../support/media';
import { generatePhoto } from '../support/mediaFiles';
import { setUpTestApp } from '../support/testApp';

const TEN_MINUTES_MS = 600_000;
const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

function listMessages(member) {
    return context.pushGateway.messages.filter(({ userId }) => userId === member.userId);
}

test('notifies the other members with a link to the item', async () => {
    const media = await createTestMedia(context, team, { caption: 'Opening day' });
    expect(listMessages(team.parent)).toMatchObject([
        { category: 'media', title: 'New Hawks photo', body: 'Opening day', path: `/media/${media.id}` },
    ]);
    expect(listMessages(team.coach)).toEqual([]);
});

test.each([
    [TEN_MINUTES_MS - 1, 1],
    [TEN_MINUTES_MS, 2],
])('two uploads %i ms apart send %i notifications', async (intervalMs, expectedCount) => {
    await createTestMedia(context, team);
    context.clock.advanceTime(intervalMs);
    await createTestMedia(context, team);
    expect(listMessages(team.parent)).toHaveLength(expectedCount);
});

test('one team’s notification does not suppress another’s', async () => {
    await createTestMedia(context, await createTestTeam(context));
    await createTestMedia(context, team);
    expect(listMessages(team.parent)).toHaveLength(1);
});

test('uploads that two servers process at once notify once', async () => {
    const secondPool = createPool(context.config.DATABASE_URL, context.logger);
    const servers = [context.dependencies, { ...context.dependencies, database: createDatabase(secondPool) }];
    const file = await generatePhoto();
    const responses = await Promise.all(Array.from({ length: 8 }, () => postMedia(team, team.coach, file).expect(201)));
    await Promise.all(responses.map(({ body }, index) => processMedia(servers[index % 2], body.id)));
    await secondPool.end();
    expect(listMessages(team.parent)).toHaveLength(1);
});
