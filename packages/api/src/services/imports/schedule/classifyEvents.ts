import { isGameType, type EventType } from '@homestand/shared/format/eventTitle';
import type { ScheduleRow } from '@homestand/shared/schemas/import';
import { isBlank } from '../cellText';
import { findOwnNames } from '../teamNames';

const MAXIMUM_TEAM_NAME_COUNT = 40;
const TYPE_PATTERNS: [EventType, RegExp][] = [
    ['scrimmage', /\bscrimmage/i],
    ['practice', /\b(practice|training|workout|batting cages?)/i],
    ['other', /\b(other|party|pictures?|photos?|meeting|fundraiser|banquet|ceremony|ceremonies|parade|dinner|picnic|clinic)\b/i],
    ['game', /\b(game|match|doubleheader|playoffs?)\b/i],
];
/** These leave the type to the title and the opponent. */
const GENERIC_TYPE_PATTERN = /^((team )?event|league|regular season)$/i;
const SUMMARY_PREFIX_PATTERN = /^([^:]*\p{L}[^:]*): |^(game|scrimmage)(?: ?[-–] | (?=vs|at |@))/iu;
const VERSUS_PATTERN = /^(?:(.*?) )?(?:vs\.?|v\.?|versus) (.+)$/i;
const AT_PATTERN = /^(?:(.*?) )?(@ ?|at )(.+)$/i;

/** What a file says about the kind of an event and its teams. Any field can be empty. */
export interface EventDescription {
    type: string;
    title: string;
    opponent: string;
    homeAway: ScheduleRow['homeAway'];
    homeTeam: string;
    awayTeam: string;
}

export type Classification = Pick<ScheduleRow, 'type' | 'title' | 'opponent' | 'homeAway' | 'locationName'>;

/** An empty side means our team, as in "vs Otters". */
interface Matchup {
    home: string;
    away: string;
    venue: string | null;
    isFromTitle: boolean;
    /** False for "A at B", which can also be an activity at a location. */
    isCertain: boolean;
}

function findType(text: string): EventType | undefined {
    return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function isUnknownType(text: string): boolean {
    return !isBlank(text) && !findType(text) && !GENERIC_TYPE_PATTERN.test(text);
}

function parseTitleMatchup(title: string): Matchup | null {
    const text = title.replace(SUMMARY_PREFIX_PATTERN, '').replace(/ ?\((home|away|scrimmage|game)\)$/i, '');
    const [, first = '', rest] = text.match(VERSUS_PATTERN) ?? [];
    if (rest) {
        const [second = '', venue = null] = rest.split(/ (?:@|at) /i);
        const [home, away] = /\(away\)$/i.test(title) ? [second, first] : [first, second];
        return { home, away, venue, isFromTitle: true, isCertain: true };
    }
    const [, away = '', separator, home] = text.match(AT_PATTERN) ?? [];
    return home ? { home, away, venue: null, isFromTitle: true, isCertain: Boolean(separator?.startsWith('@')) } : null;
}

/** A word such as "picture" in the title does not make a game another kind of event. */
function getStatedType({ type, title, opponent }: EventDescription): EventType | undefined {
    const titleType = findType(title);
    const hasOpponent = opponent !== '' || VERSUS_PATTERN.test(title);
    return findType(type) ?? (titleType === 'other' && hasOpponent ? undefined : titleType);
}

function findMatchup(description: EventDescription): Matchup | null {
    const { title, opponent, homeTeam, awayTeam } = description;
    if (opponent) return null;
    if (homeTeam && awayTeam) return { home: homeTeam, away: awayTeam, venue: null, isFromTitle: false, isCertain: true };
    const type = getStatedType(description);
    return !type || isGameType(type) ? parseTitleMatchup(title) : null;
}

function classifyWithoutMatchup(description: EventDescription): Classification {
    const { title, opponent, homeAway } = description;
    const type = getStatedType(description) ?? (opponent ? 'game' : 'other');
    if (isGameType(type)) {
        const [, separator = '', name] = opponent.match(/^([vV][sS]\.? |at |@ ?)?(.*)$/) ?? [];
        const statedSide = /^vs/i.test(separator) ? 'home' : 'away';
        return { type, title, opponent: name || null, homeAway: homeAway ?? (separator ? statedSide : null), locationName: null };
    }
    const venue = description.type ? null : (title.match(/^practice: .+? at (.+)$/i)?.[1] ?? null);
    return { type, title: venue ? '' : title, opponent: null, homeAway: null, locationName: venue };
}

/**
 * Decides each event's type, opponent and side. A classification is null for a game between two other teams.
 * `teamNames` is empty unless the file has games and none of their teams matches `teamName`.
 */
export function classifyEvents(
    descriptions: readonly EventDescription[],
    teamName: string
): { classifications: (Classification | null)[]; teamNames: string[] } {
    const matchups = descriptions.map(findMatchup);
    const names = matchups.flatMap((matchup) => (matchup ? [matchup.home, matchup.away] : [])).filter(Boolean);
    const ownNames = findOwnNames(teamName, names);
    const isOurs = (name: string): boolean => name === '' || ownNames.has(name);
    // A name is a team's if it is in a certain matchup, plays our team, or is both host and visitor.
    const visitorNames = new Set(matchups.map((matchup) => matchup?.away));
    const knownTeamNames = new Set(
        matchups.flatMap((matchup) => {
            if (!matchup) return [];
            const { home, away, isCertain } = matchup;
            return isCertain || isOurs(home) || isOurs(away) || visitorNames.has(home) ? [home, away] : [];
        })
    );

    const classifications = descriptions.map((description, index): Classification | null => {
        const matchup = matchups[index];
        if (!matchup) return classifyWithoutMatchup(description);
        const { home, away, venue, isFromTitle } = matchup;
        const statedType = getStatedType(description);
        if (!isOurs(home) && !isOurs(away)) {
            const isGame = statedType || knownTeamNames.has(home) || knownTeamNames.has(away);
            return isGame ? null : classifyWithoutMatchup(description);
        }
        if (!isGameType(findType(description.type) ?? 'game')) return classifyWithoutMatchup(description);
        const isHome = home === '' || (away !== '' && isOurs(home));
        const side = isHome ? 'home' : 'away';
        return {
            type: statedType === 'scrimmage' ? statedType : 'game',
            title: isFromTitle || parseTitleMatchup(description.title) ? '' : description.title,
            opponent: isHome ? away : home,
            homeAway: isFromTitle ? (description.homeAway ?? side) : side,
            locationName: venue,
        };
    });
    const hasOnlyOtherTeams = ownNames.size === 0 && classifications.includes(null);
    return { classifications, teamNames: hasOnlyOtherTeams ? [...new Set(names)].sort().slice(0, MAXIMUM_TEAM_NAME_COUNT) : [] };
}
