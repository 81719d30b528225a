import { getPresetRules } from '@homestand/shared/scoring/rulePresets';
import { createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const customRules = { ...getPresetRules('10U'), innings: 5, timeLimitMinutes: 90 };
let team;

beforeEach(async () => {
    team = await createTestTeam(context, { ageGroup: '8U' });
});

async function getRules({ parent, path }) {
    return (await parent.get(`${path}/rules`).expect(200)).body;
}

test("defaults to the age group's preset", async () => {
    expect(await getRules(team)).toEqual(getPresetRules('8U'));
});

test('returns the rules that were saved last', async () => {
    await team.coach.put(`${team.path}/rules`, getPresetRules('12U')).expect(200);
    await team.coach.put(`${team.path}/rules`, customRules).expect(200);
    expect(await getRules(team)).toEqual(customRules);
});

test("leaves another team's rules unchanged", async () => {
    const otherTeam = await createTestTeam(context, { ageGroup: '12U' });
    await team.coach.put(`${team.path}/rules`, customRules).expect(200);
    expect(await getRules(otherTeam)).toEqual(getPresetRules('12U'));
});

test('refuses a change by a parent', async () => {
    expect((await team.parent.put(`${team.path}/rules`, customRules)).status).toBe(403);
});

test('refuses an inning count of 0', async () => {
    expect((await team.coach.put(`${team.path}/rules`, { ...customRules, innings: 0 })).status).toBe(400);
});
