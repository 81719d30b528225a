import express, { type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getRecordingDirectory } from '../../services/streaming/segment.service';

const SDP_TYPE = 'application/sdp';
export const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';
export const SEGMENT_TYPE = 'video/mp2t';

/** The declaration that the WHIP and WHEP routes share: an SDP offer in, an SDP answer out. */
export const SDP_EXCHANGE = {
    method: 'post' as const,
    status: 201,
    body: z.string().startsWith('v=0'),
    requestContentType: SDP_TYPE,
    responseContentType: SDP_TYPE,
    emitsTeamChange: false,
    createMiddleware: () => [express.text({ type: SDP_TYPE, limit: '64kb' })],
};

export function sendSdp(response: Response, sdp: string): void {
    response.type(SDP_TYPE).send(sdp);
}

export function sendPlaylist(response: Response, playlist: string): void {
    response.type(PLAYLIST_TYPE).send(playlist);
}

export function sendSegment(dependencies: Dependencies, response: Response, gameId: string, fileName: string): void {
    response.type(SEGMENT_TYPE).sendFile(fileName, { root: getRecordingDirectory(dependencies, gameId), cacheControl: false });
}
