import { getLegalEntries, getCloseOrderOffer } from '../legalEntries';
import { getPitcherChangeOffer } from '../offers';
import { createTestDefense, createTestPlayer, TestGame } from './testGame';

const NO_ROSTER = { away: { players: [], battingOrder: [], defensePlan: [] } };

describe('the batting order', () => {
    test.each([8, 11])('an order of %i returns to the top', (batterCount) => {
        const battingOrder = Array.from({ length: batterCount }, (_, index) => `a${index + 1}`);
        expect(
            new TestGame({}, { away: { battingOrder } }).recordResults(...battingOrder.map(() => 'walk' as const)).batterId
        ).toBe('a1');
    });

    test('a late arrival bats last', () => {
        const game = new TestGame().append({ kind: 'addBatter', side: 'away', player: createTestPlayer('late') });
        expect(game.recordHalves(0, 0, 0, 0, 0, 0).batterId).toBe('late');
    });

    test('a batter inserted earlier in the order does not change who is up', () => {
        const game = new TestGame().recordResult('single');
        expect(game.append({ kind: 'addBatter', side: 'away', player: createTestPlayer('late'), battingIndex: 0 }).batterId).toBe(
            'a2'
        );
    });

    test('the turn of a player who left is skipped', () => {
        const game = new TestGame().append({ kind: 'removePlayer', side: 'away', playerId: 'a2', isAutomaticOut: false });
        expect(game.recordResult('single').batterId).toBe('a3');
    });

    test('an automatic out is the only way past a vacated turn', () => {
        const game = new TestGame().append({ kind: 'removePlayer', side: 'away', playerId: 'a1', isAutomaticOut: true });
        expect(getLegalEntries(game.state)).toMatchObject({ pitches: [], results: [] });
    });

    test('an automatic out is an out without a plate appearance', () => {
        const game = new TestGame()
            .append({ kind: 'removePlayer', side: 'away', playerId: 'a1', isAutomaticOut: true })
            .append({ kind: 'automaticOut' });
        expect([game.state.outs, game.batterId, game.getPlayer('a1').batting.pa]).toEqual([1, 'a2', 0]);
    });

    test('a player who returns resumes the same slot', () => {
        const game = new TestGame().append({ kind: 'removePlayer', side: 'away', playerId: 'a2', isAutomaticOut: false });
        expect(
            game.append({ kind: 'addBatter', side: 'away', player: createTestPlayer('a2') }).recordResult('single').batterId
        ).toBe('a2');
    });

    test('a starter can re-enter', () => {
        const game = new TestGame();
        for (const playerId of ['a10', 'a1'])
            game.append({ kind: 'substitution', side: 'away', player: createTestPlayer(playerId), battingIndex: 0 });
        expect(game.batterId).toBe('a1');
    });

    test('a pinch runner takes the base and the slot', () => {
        const game = new TestGame()
            .recordResult('single')
            .append({ kind: 'substitution', side: 'away', player: createTestPlayer('a10'), battingIndex: 0 });
        expect([game.bases, game.state.teams.away.battingOrder[0]?.playerId]).toEqual([{ 1: 'a10' }, 'a10']);
    });

    test('a courtesy runner scores the run and holds no slot', () => {
        const game = new TestGame()
            .recordResult('single')
            .append({ kind: 'courtesyRunner', base: 1, player: createTestPlayer('a10') });
        expect(game.recordResult('homeRun').boxScore.away.batting.at(-1)).toMatchObject({
            player: { id: 'a10' },
            battingIndex: null,
            r: 1,
        });
    });

    test('the current batter can be set', () => {
        expect(new TestGame().append({ kind: 'setBatter', battingIndex: 4 }).batterId).toBe('a5');
    });

    test('a player of the other team is refused', () => {
        expect(new TestGame().getRefusalCode({ kind: 'addBatter', side: 'away', player: createTestPlayer('h10') })).toBe(
            'playerOnOtherTeam'
        );
    });
});

describe('an opponent without a roster', () => {
    test('gains a placeholder batter for each turn', () => {
        const game = new TestGame({}, NO_ROSTER).recordHalves(0, 0, 0, 0, 0, 0);
        expect(game.getPlayer(game.batterId).firstName).toBe('Batter 10');
    });

    test('returns to the top when the order is closed', () => {
        const game = new TestGame({}, NO_ROSTER).recordHalves(0, 0, 0, 0, 0, 0);
        game.append(getCloseOrderOffer(game.state)!);
        expect([game.getPlayer(game.batterId).firstName, game.boxScore.away.batting.length]).toEqual(['Batter 1', 9]);
    });

    test('keeps the line of a batter who is named later', () => {
        const game = new TestGame({}, NO_ROSTER).recordResult('single');
        game.append({
            kind: 'editPlayer',
            side: 'away',
            player: { id: 'opponent-batter-1', firstName: 'Jo', lastInitial: 'P', jersey: 4 },
        });
        expect(game.boxScore.away.batting[0]).toMatchObject({ player: { firstName: 'Jo', jersey: 4 }, h: 1 });
    });
});

describe('the defense', () => {
    const secondInningDefense = { ...createTestDefense('h'), P: 'h6', SS: 'h1', RF: 'h10' };
    const createSecondInningGame = (): TestGame =>
        new TestGame({}, { home: { defensePlan: [createTestDefense('h'), secondInningDefense] } }).recordHalves(0, 0);

    test('follows the plan but keeps the pitcher until the change is confirmed', () => {
        expect(createSecondInningGame().state.teams.home.defense).toMatchObject({ P: 'h1', SS: 'h6', RF: 'h10' });
    });

    test('equals the plan once the change is confirmed', () => {
        const game = createSecondInningGame();
        expect(game.append(getPitcherChangeOffer(game.state)!.confirmEntry).state.teams.home.defense).toEqual(secondInningDefense);
    });

    test('stops proposing a declined change', () => {
        const game = createSecondInningGame();
        expect(getPitcherChangeOffer(game.append(getPitcherChangeOffer(game.state)!.declineEntry).state)).toBeNull();
    });

    test('does not propose a pitcher who was relieved during the planned stint', () => {
        const game = new TestGame({}, { home: { defensePlan: [createTestDefense('h'), createTestDefense('h')] } });
        expect(getPitcherChangeOffer(game.changeHomePitcher('h6').recordHalves(0, 0).state)).toBeNull();
    });

    test('swaps two fielders when one moves to the other position', () => {
        const game = new TestGame().append({ kind: 'changeDefense', side: 'home', defense: { C: 'h3' } });
        expect(game.state.teams.home.defense).toMatchObject({ C: 'h3', '1B': 'h2' });
    });

    test('counts innings and outs by position', () => {
        const game = new TestGame().recordResult('flyout').changeHomePitcher('h2').recordResults('flyout', 'flyout');
        expect(game.getPlayer('h2')).toMatchObject({ inningsByPosition: { C: 1, P: 1 }, outsByPosition: { C: 1, P: 2 } });
    });

    test('counts a bench inning only for a player who sat through all of it', () => {
        const game = new TestGame().recordResult('flyout').changeHomePitcher('h10').recordResults('flyout', 'flyout');
        expect(['h1', 'h10', 'h11'].map((id) => game.getPlayer(id).fielding.benchInnings)).toEqual([0, 0, 1]);
    });

    test.each([
        [9, 'invalidPosition'],
        [10, null],
    ])('with %i fielders, a tenth gives the code %s', (fielderCount, expectedCode) => {
        expect(new TestGame({ fielderCount }).getRefusalCode({ kind: 'changeDefense', side: 'home', defense: { SF: 'h10' } })).toBe(
            expectedCode
        );
    });
});
