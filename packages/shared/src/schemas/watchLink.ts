import { z } from 'zod';

export const watchLinkInputSchema = z
    .object({
        /** Null makes a team link, which follows the live or next game. */
        gameId: z.uuid().nullable().default(null),
        /** Null is 24 hours after the game ends. */
        expiresAt: z.iso.datetime({ offset: true }).nullable().default(null),
    })
    .refine(({ gameId, expiresAt }) => gameId !== null || expiresAt !== null, { path: ['expiresAt'], error: 'Pick a last day.' })
    .meta({ id: 'WatchLinkInput' });
export type WatchLinkInput = z.output<typeof watchLinkInputSchema>;

export const watchLinkSchema = z
    .object({
        id: z.uuid(),
        /** Null on another member's link. */
        url: z.string().nullable(),
        gameId: z.uuid().nullable(),
        gameTitle: z.string().nullable(),
        expiresAt: z.string(),
        creatorId: z.uuid(),
        creatorName: z.string(),
    })
    .meta({ id: 'WatchLink' });
export type WatchLink = z.output<typeof watchLinkSchema>;

export const ownWatchLinkSchema = watchLinkSchema.extend({ url: z.string() }).meta({ id: 'OwnWatchLink' });
export type OwnWatchLink = z.output<typeof ownWatchLinkSchema>;

/** All that a link shows besides the game's play log, video and clips. */
export const spectatorViewSchema = z
    .object({
        teamName: z.string(),
        game: z
            .object({
                id: z.uuid(),
                opponent: z.string(),
                isHome: z.boolean(),
                start: z.string(),
                isCancelled: z.boolean(),
            })
            .nullable(),
    })
    .meta({ id: 'SpectatorView' });
export type SpectatorView = z.output<typeof spectatorViewSchema>;
