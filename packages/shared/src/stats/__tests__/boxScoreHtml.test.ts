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
