import { createSampleSetup } from '../../../dev/sampleSetup';
import { simulateGame } from '../../../dev/simulateGame';
import { renderBoxScoreHtml } from '../boxScoreHtml';
import { generateRecap } from '../recap';

test('holds the recap and the batting tables', () => {
    const log = simulateGame({ seed: 3 });
    const page = renderBoxScoreHtml({ log, subtitle: 'Final' });
    expect(page).toContain(`<h1>${generateRecap(log).headline}</h1>`);
    expect(page).toContain('<td>Maya R.</td>');
});

test('escapes markup in names', () => {
    const log = simulateGame({ seed: 3, setup: createSampleSetup({ opponent: { name: '<script>' } }) });
    expect(renderBoxScoreHtml({ log, subtitle: '<script>' })).not.toContain('<script>');
});

test('prints the season average', () => {
    const log = simulateGame({ seed: 3, shouldStop: (_state, eventCount) => eventCount === 2 });
    const players = [{ playerId: log.state.teams[log.state.ourSide].battingOrder[0].playerId, ab: 17, h: 7 }];
    expect(renderBoxScoreHtml({ log, priorBatting: { isGameCounted: true, players }, subtitle: 'Live' })).toContain(
        '<td>.412</td>'
    );
});

test('labels both averages as the game’s while the season’s is unknown', () => {
    const page = renderBoxScoreHtml({ log: simulateGame({ seed: 3 }), subtitle: 'Final' });
    expect(page.match(/<th>[^<]*AVG/g)).toEqual(['<th>Game AVG', '<th>Game AVG']);
});
