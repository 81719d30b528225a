import type { HitLocation, ResultEntry } from '../../schemas/playEvent';
import { countOuts, findBatterAdvance } from '../engine/runnerOutcomes';
import type { PlayRecord, RunnerMovement } from '../gameState';
import { formatBase } from '../labels';
import {
    BATTER_BASE,
    getHitBaseCount,
    HOME_BASE,
    isBattedBall,
    isHit,
    OUTS_PER_HALF,
    type AdvanceReason,
    type ResultType,
} from '../playTypes';
import { createSentence, type Sentence, type TextContext } from './sentence';

const RESULT_TEXTS: Record<ResultType, [badge: string, verb: string]> = {
    single: ['1B', 'singles'],
    double: ['2B', 'doubles'],
    triple: ['3B', 'triples'],
    homeRun: ['HR', 'homers'],
    groundout: ['GO', 'grounds out'],
    flyout: ['FO', 'flies out'],
    lineout: ['LO', 'lines out'],
    popout: ['PO', 'pops out'],
    error: ['E', 'reaches on an error'],
    fieldersChoice: ['FC', 'reaches on a fielder’s choice'],
    sacrificeBunt: ['SAC', 'lays down a sacrifice bunt'],
    sacrificeFly: ['SF', 'hits a sacrifice fly'],
    walk: ['BB', 'walks'],
    intentionalWalk: ['IBB', 'is walked intentionally'],
    hitByPitch: ['HBP', 'is hit by a pitch'],
    strikeout: ['K', 'strikes out'],
    catcherInterference: ['CI', 'reaches on catcher’s interference'],
};
const MULTIPLE_OUT_VERBS: Partial<Record<ResultType, string>> = {
    groundout: 'grounds',
    flyout: 'flies',
    lineout: 'lines',
    popout: 'pops',
    fieldersChoice: 'hits',
};
const STRIKEOUT_MANNERS: Record<string, string> = {
    calledStrike: ' looking',
    swingingStrike: ' swinging',
    foulTip: ' on a foul tip',
    foulBunt: ' on a foul bunt',
};
const REASON_BADGES: Record<AdvanceReason, string> = {
    stolenBase: 'SB',
    caughtStealing: 'CS',
    pickoff: 'PK',
    wildPitch: 'WP',
    passedBall: 'PB',
    balk: 'BK',
    defensiveIndifference: 'DI',
    error: 'E',
    other: 'ADV',
};
const REASON_CAUSES: Partial<Record<AdvanceReason, string>> = {
    wildPitch: ' on a wild pitch',
    passedBall: ' on a passed ball',
    balk: ' on a balk',
    error: ' on an error',
    defensiveIndifference: ' without a throw',
};
/** Indexed by position number minus one. */
const FIELDER_NAMES = [
    'the pitcher',
    'the catcher',
    'first',
    'second',
    'third',
    'short',
    'left field',
    'center field',
    'right field',
    'short field',
];
const INFIELD_RADIUS = 0.55;

function describeLocation({ x, y }: HitLocation): string {
    const degrees = (Math.atan2(x, y) * 180) / Math.PI;
    if (Math.hypot(x, y) < INFIELD_RADIUS) {
        if (Math.abs(degrees) < 8) return 'up the middle';
        return degrees < 0 ? 'to the left side' : 'to the right side';
    }
    if (Math.abs(degrees) < 15) return 'to center field';
    return degrees < 0 ? 'to left field' : 'to right field';
}

function describeDirection({ result, fielders = [], errors = [], hitLocation }: ResultEntry): string {
    if (!isBattedBall(result)) return '';
    const errorFielder = FIELDER_NAMES[(errors[0] ?? 0) - 1];
    if (result === 'error' && errorFielder)
        return `${errorFielder.startsWith('the') ? 'by' : 'at'} ${errorFielder}`.replace(/^at (?=\w+ field)/, 'in ');
    const fielderNames = fielders.map((positionNumber) => FIELDER_NAMES[positionNumber - 1]);
    if (fielders.length > 1 && !isHit(result)) return `(${fielders.join('-')})`;
    if (hitLocation && (isHit(result) || fielders.length === 0)) return describeLocation(hitLocation);
    return fielderNames[0] ? `to ${fielderNames[0]}` : '';
}

function describeRunner({ from, to, out, reason, isErrorAdvance }: RunnerMovement, name: string, isMainClause: boolean): string {
    const base = formatBase(to);
    const safeText = to === HOME_BASE ? 'scores' : `${isMainClause ? 'advances ' : ''}to ${base}`;
    if (reason === 'stolenBase') {
        const stealText = `${name} steals ${formatBase(from + 1)}`;
        if (out) return `${stealText} and is out at ${base}`;
        return to === from + 1
            ? stealText
            : `${stealText} and ${to === HOME_BASE ? 'scores' : `takes ${base}`}${isErrorAdvance ? ' on an error' : ''}`;
    }
    if (out && reason === 'caughtStealing') return `${name} is caught stealing ${base}`;
    if (out && reason === 'pickoff') return `${name} is picked off ${formatBase(from)}`;
    if (out) return `${name} ${isMainClause ? 'is ' : ''}out at ${base}`;
    const errorCause = isErrorAdvance && reason !== 'error' ? ' on an error' : '';
    return `${name} ${to === from ? `is safe at ${base}` : safeText}${errorCause}`;
}

/** Omits cancelled runs, and other safe advances after the third out, which have no effect. */
function getEffectiveMovements({ movements, outsAfter }: PlayRecord): RunnerMovement[] {
    return movements.filter(({ to, out, isRun }) => out || isRun || (to < HOME_BASE && outsAfter < OUTS_PER_HALF));
}

function describeCause(movements: readonly RunnerMovement[]): string {
    return movements.map(({ reason }) => reason && REASON_CAUSES[reason]).find(Boolean) ?? '';
}

export function describeResult(record: PlayRecord, entry: ResultEntry, { getName }: TextContext): Sentence {
    const { result } = entry;
    const batterName = getName(record.batterId);
    const batter = findBatterAdvance(record.movements);
    const outCount = countOuts(record.movements);
    const movements = getEffectiveMovements(record).filter(
        ({ from, to, out }) => from !== BATTER_BASE || to > Math.max(1, getHitBaseCount(result)) || (out && isHit(result))
    );
    const clauses = movements.map((movement) =>
        describeRunner(result === 'error' ? { ...movement, isErrorAdvance: false } : movement, getName(movement.playerId), false)
    );
    const runnerText = clauses.join(', ') + describeCause(movements);

    const multipleOutVerb = outCount > 1 && MULTIPLE_OUT_VERBS[result];
    if (multipleOutVerb) {
        const [badge, playName] = outCount === 2 ? (['DP', 'double play'] as const) : (['TP', 'triple play'] as const);
        return createSentence(badge, `${batterName} ${multipleOutVerb} into a ${playName}`, describeDirection(entry), [runnerText]);
    }
    const [badge, verb] = RESULT_TEXTS[result];
    if (result === 'strikeout') {
        const modifier = batter && !batter.out ? 'but reaches on a dropped third strike' : '';
        return createSentence(badge, `${batterName} ${verb}${STRIKEOUT_MANNERS[entry.pitch ?? ''] ?? ''}`, modifier, [runnerText]);
    }
    const isGrandSlam = result === 'homeRun' && record.movements.length === 4;
    return createSentence(badge, `${batterName} ${isGrandSlam ? 'hits a grand slam' : verb}`, describeDirection(entry), [
        runnerText,
    ]);
}

export function describeRunnerPlay(record: PlayRecord, { getName }: TextContext): Sentence {
    const movements = getEffectiveMovements(record);
    const mainMovement = movements.find(({ out }) => out) ?? movements[0];
    if (!mainMovement) return createSentence(null, 'The runners hold');
    const otherClauses = movements
        .filter((movement) => movement !== mainMovement)
        .map((movement) => describeRunner(movement, getName(movement.playerId), false));
    const reason = mainMovement.reason ?? 'other';
    const badge = mainMovement.out && reason !== 'caughtStealing' && reason !== 'pickoff' ? 'OUT' : REASON_BADGES[reason];
    return createSentence(
        badge,
        describeRunner(mainMovement, getName(mainMovement.playerId), true),
        describeCause(movements).trim(),
        [otherClauses.join(', ')]
    );
}
