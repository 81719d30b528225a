import { SDP_OFFER } from '../../support/streams';
import { BROADCASTERS, EVERYONE, MEMBERS, STAFF } from '../callers';

const offer = { contentType: 'application/sdp', body: () => SDP_OFFER };

function buildOfflineGameParams({ ids }) {
    return { gameId: ids.eventId };
}

export const streamingOperations = {
    getStream: { permits: MEMBERS },
    startStream: { permits: BROADCASTERS, params: buildOfflineGameParams },
    // It ends only the caller's own broadcast, which a parent must be able to do after losing canStream.
    endStream: { permits: MEMBERS, isCallerBroadcasting: true },
    publishStream: { permits: BROADCASTERS, isCallerBroadcasting: true, ...offer },
    watchStream: { permits: MEMBERS, ...offer },
    deleteRecording: { permits: STAFF, params: buildOfflineGameParams },
    getLivePlaylist: { permits: EVERYONE },
    getReplayPlaylist: { permits: EVERYONE },
    getSegment: { permits: EVERYONE },

    listClips: { permits: MEMBERS },
    createClip: { permits: BROADCASTERS, isCallerBroadcasting: true },
    listClipPreferences: { permits: MEMBERS },
    setClipPreference: { permits: ['parent'], body: () => ({ isEnabled: false }) },

    listWatchLinks: { permits: STAFF },
    createWatchLink: { permits: STAFF, body: ({ ids: { gameId }, nextWeek }) => ({ gameId, expiresAt: nextWeek }) },
    revokeWatchLink: { permits: STAFF },
    getOrCreateGameLink: { permits: BROADCASTERS },

    getSpectatorView: { permits: EVERYONE },
    getSpectatorStream: { permits: EVERYONE },
    watchSpectatorStream: { permits: EVERYONE, ...offer },
    getSpectatorPlaylist: { permits: EVERYONE },
    getSpectatorSegment: { permits: EVERYONE },
    listSpectatorClips: { permits: EVERYONE },
    getSpectatorClipFile: { permits: EVERYONE, query: () => ({ variant: 'thumbnail' }) },
};
