import { z } from 'zod';
import type { Config } from '../config/env';
import { ApiError } from '../errors';
import { getMediaMtxPassword, LOOPBACK_ADDRESS } from './mediaMtxConfig';

const REQUEST_TIMEOUT_MS = 10_000;
const MAXIMUM_ITEM_COUNT = 100_000;

const pathListSchema = z.object({
    items: z.array(
        z.object({
            name: z.string(),
            available: z.boolean(),
            inboundBytes: z.number(),
            source: z.object({ id: z.string() }).nullable(),
        })
    ),
});
const sessionListSchema = z.object({ items: z.array(z.object({ id: z.string(), path: z.string(), query: z.string() })) });

const peerIdentitySchema = z.object({ kind: z.enum(['broadcaster', 'member', 'spectator']), credentialId: z.uuid() });

/** `credentialId` is a session's id, or for a spectator a watch link's. MediaMTX keeps it as the connection's query string. */
export type PeerIdentity = z.infer<typeof peerIdentitySchema>;

export interface Peer extends PeerIdentity {
    id: string;
    gameId: string;
}

export interface Source {
    gameId: string;
    sourceId: string;
    byteCount: number;
}

export function createUnavailableError(config: Config): ApiError {
    return new ApiError(409, 'STREAMING_UNAVAILABLE', `MediaMTX is not running; STREAMING_MODE=${config.STREAMING_MODE}`);
}

async function sendRequest(config: Config, port: number, path: string, init: RequestInit = {}): Promise<Response> {
    if (config.STREAMING_MODE === 'off') throw createUnavailableError(config);
    const credentials = Buffer.from(`server:${getMediaMtxPassword(config, 'server')}`).toString('base64');
    return fetch(`http://${LOOPBACK_ADDRESS}:${port}${path}`, {
        ...init,
        headers: { ...init.headers, Authorization: `Basic ${credentials}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
}

async function fetchList(config: Config, resource: string): Promise<unknown> {
    const response = await sendRequest(config, config.MEDIAMTX_API_PORT, `/v3/${resource}/list?itemsPerPage=${MAXIMUM_ITEM_COUNT}`);
    return response.json();
}

/** Returns the games that are being published, or null if MediaMTX does not answer. */
export async function listSources(config: Config): Promise<Source[] | null> {
    const paths = pathListSchema.safeParse(await fetchList(config, 'paths').catch(() => null)).data?.items;
    if (!paths) return null;
    return paths.flatMap(({ name, available, source, inboundBytes }) =>
        available && source ? [{ gameId: name, sourceId: source.id, byteCount: inboundBytes }] : []
    );
}

export async function isMediaMtxReady(config: Config): Promise<boolean> {
    return (await listSources(config)) !== null;
}

export async function listPeers(config: Config): Promise<Peer[]> {
    const { items } = sessionListSchema.parse(await fetchList(config, 'webrtcsessions'));
    return items.flatMap(({ id, path, query }) => {
        const identity = peerIdentitySchema.safeParse(Object.fromEntries(new URLSearchParams(query))).data;
        // A session without an identity has no credentials either, so MediaMTX is about to refuse it.
        return identity ? [{ id, gameId: path, ...identity }] : [];
    });
}

export async function disconnectPeer(config: Config, peerId: string): Promise<void> {
    const response = await sendRequest(config, config.MEDIAMTX_API_PORT, `/v3/webrtcsessions/kick/${peerId}`, { method: 'POST' });
    await response.body?.cancel();
}

/** Forwards a WHIP or WHEP offer and returns the answer. */
export async function exchangeSdp(config: Config, gameId: string, identity: PeerIdentity, offer: string): Promise<string> {
    const path = `/${gameId}/${identity.kind === 'broadcaster' ? 'whip' : 'whep'}?${new URLSearchParams(identity)}`;
    // Clients connect to the server. Without their candidates, MediaMTX sends nothing to an address that a client names.
    const body = offer.replace(/a=candidate.*\r?\n?/gi, '');
    const init = { method: 'POST', headers: { 'Content-Type': 'application/sdp' }, body };
    const response = await sendRequest(config, config.MEDIAMTX_SIGNALING_PORT, path, init).catch(() => {
        throw createUnavailableError(config);
    });
    const answer = await response.text();
    if (response.ok) return answer;
    if (response.status === 404) throw new ApiError(409, 'STREAM_OFFLINE', `gameId=${gameId} has no publisher`);
    throw new ApiError(400, 'INVALID_OFFER', `MediaMTX refused the SDP offer with status ${response.status}`);
}
