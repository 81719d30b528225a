import type { GameState } from '../gameState';

/** `headline + rest` is the full text; `rest` is empty or starts with a space. */
export interface Sentence {
    /** A scorebook abbreviation such as "1B"; null for an entry that is not a play. */
    badge: string | null;
    headline: string;
    rest: string;
}

export interface TextContext {
    /** The game's latest state, for team names. */
    state: GameState;
    getName: (playerId: string | null) => string;
}

/** A name such as "Maya R." already ends a sentence. */
export function addPeriod(text: string): string {
    return text.endsWith('.') ? text : `${text}.`;
}

/** `modifier` continues the first sentence after the headline, and `followingSentences` come after it. */
export function createSentence(
    badge: string | null,
    headline: string,
    modifier: string = '',
    followingSentences: readonly string[] = []
): Sentence {
    const rest = [modifier, ...followingSentences]
        .filter(Boolean)
        .map((text) => ` ${addPeriod(text)}`)
        .join('');
    return { badge, headline: modifier ? headline : addPeriod(headline), rest };
}
