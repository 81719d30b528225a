import { randomUUID } from 'node:crypto';
import { EVERYONE, MEMBERS, STAFF_AND_OWN_FAMILY } from '../callers';

function buildTeamQuery({ ids: { teamId } }) {
    return { teamId };
}

function buildMediaParams({ ids }) {
    return { id: ids.mediaId };
}

export const mediaOperations = {
    uploadMedia: {
        permits: MEMBERS,
        query: buildTeamQuery,
        file: ({ photo }) => photo,
        body: ({ ids: { albumId, playerId } }) => ({
            albumId,
            playerIds: playerId,
            caption: 'Safe!',
            isHighlight: 'true',
            uploadId: randomUUID(),
        }),
    },
    listMedia: {
        permits: MEMBERS,
        query: ({ ids: { teamId, albumId, playerId } }) => ({
            teamId,
            albumId,
            playerId,
            isHighlight: 'true',
            cursor: 1000,
            limit: 10,
        }),
        filters: ['albumId', 'playerId'],
    },
    getMedia: { permits: MEMBERS, params: buildMediaParams, query: buildTeamQuery },
    updateMedia: {
        permits: STAFF_AND_OWN_FAMILY,
        params: buildMediaParams,
        query: buildTeamQuery,
        body: ({ ids: { albumId, playerId } }) => ({ albumId, playerIds: [playerId], caption: 'Safe!', isHighlight: true }),
    },
    deleteMedia: { permits: STAFF_AND_OWN_FAMILY, params: buildMediaParams, query: buildTeamQuery },
    getMediaFile: {
        permits: EVERYONE,
        params: ({ ids }) => ({ id: ids.mediaId, variant: 'full' }),
        query: ({ signedQuery }) => signedQuery,
        foreignIdStatus: 403,
    },

    listAlbums: { permits: MEMBERS, query: () => ({ cursor: 1000, limit: 10 }) },
    getAlbum: { permits: MEMBERS },
    createAlbum: { permits: MEMBERS, body: () => ({ title: 'Playoffs' }) },
    renameAlbum: { permits: STAFF_AND_OWN_FAMILY, body: () => ({ title: 'Playoffs' }) },
    setAlbumCover: { permits: STAFF_AND_OWN_FAMILY, body: ({ ids: { mediaId } }) => ({ mediaId }) },
    deleteAlbum: { permits: STAFF_AND_OWN_FAMILY },
};
