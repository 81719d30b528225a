import { SAMPLE_PLAYERS } from '../../../dev/sampleSetup';
import { simulateGame } from '../../../dev/simulateGame';
import { formatPlayerName } from '../../format/playerName';
import { appendPlayEvents, createPlayEvent } from '../../scoring/gameLog';
import { computeBoxScore } from '../boxScore';
import { generateRecap } from '../recap';

const games = Array.from({ length: 30 }, (_, seed) => simulateGame({ seed }));

function endWithoutPlays(entry) {
    const log = simulateGame({ seed: 1, shouldStop: () => true });
    return appendPlayEvents(log, [createPlayEvent(log, entry, { id: 'ending', ts: log.events[0].ts })]).log;
}

test('has no recap before the game is final', () => {
    expect(generateRecap(simulateGame({ seed: 1, shouldStop: (_, eventCount) => eventCount === 40 }))).toBeNull();
});

test.each([
    [{ home: 7, away: 4 }, 'Hawks beat Otters, 7–4'],
    [{ home: 5, away: 4 }, 'Hawks edge Otters, 5–4'],
    [{ home: 2, away: 6 }, 'Hawks fall to Otters, 6–2'],
    [{ home: 3, away: 3 }, 'Hawks and Otters tie, 3–3'],
])('headlines the score %j', (score, expectedHeadline) => {
    expect(generateRecap(endWithoutPlays({ kind: 'finalScore', ...score })).headline).toBe(expectedHeadline);
});

test('headlines a forfeit without a score', () => {
    const log = endWithoutPlays({ kind: 'endGame', reason: 'forfeit', forfeitingSide: 'away' });
    expect(generateRecap(log).headline).toBe('Hawks win by forfeit');
});

test('mentions no error, hitless line or run allowed', () => {
    const text = games.flatMap((log) => generateRecap(log).paragraphs).join('\n');
    expect(text).not.toMatch(/error|allowed|gave up|went 0 for|struck out(?! \d)|Batter \d|Pitcher \d|\.\./);
});

test('names every batter who had a hit', () => {
    for (const log of games) {
        const text = generateRecap(log).paragraphs.join(' ');
        const hitters = computeBoxScore(log.state).home.batting.filter(({ h }) => h > 0);
        expect(hitters.filter(({ player }) => !text.includes(formatPlayerName(player)))).toEqual([]);
    }
});

test('says when the winning lead was taken', () => {
    const win = games.find((log) => computeBoxScore(log.state).result === 'W');
    expect(generateRecap(win).paragraphs[0]).toMatch(/^Hawks .*(took the lead for good|won it) in the \d\w\w inning/);
});

test('uses the current names of players', () => {
    const renamedPlayers = SAMPLE_PLAYERS.map((player) => ({ ...player, firstName: 'Renamed' }));
    expect(generateRecap(games[0], renamedPlayers).paragraphs.join(' ')).toContain('Renamed');
});
