import type { PeerConnection, SendOffer } from './webRtc';

export const PEER_CONNECT_TIMEOUT_MS = 10_000;

const LOST_STATES = ['disconnected', 'failed', 'closed'];

interface PeerOptions {
    peer: PeerConnection;
    sendOffer: SendOffer;
    /** Adds the transceivers. */
    prepare(): Promise<void> | void;
    onConnected(): void;
    /** Called once, after the connection has been closed. */
    onFailure(error: unknown): void;
}

/** Negotiates as WHIP and WHEP do: one offer, one answer that lists the server's addresses. Returns a function that closes it. */
export function connectPeer({ peer, sendOffer, prepare, onConnected, onFailure }: PeerOptions): () => void {
    let isClosed = false;
    const timeoutTimer = setTimeout(
        () => reportFailure(new Error(`no connection within PEER_CONNECT_TIMEOUT_MS=${PEER_CONNECT_TIMEOUT_MS}`)),
        PEER_CONNECT_TIMEOUT_MS
    );

    function closePeer(): void {
        if (isClosed) return;
        isClosed = true;
        clearTimeout(timeoutTimer);
        peer.onconnectionstatechange = null;
        peer.close();
    }

    function reportFailure(error: unknown): void {
        if (isClosed) return;
        closePeer();
        onFailure(error);
    }

    async function negotiateSession(): Promise<void> {
        await prepare();
        const { sdp: offer = '' } = await peer.createOffer();
        await peer.setLocalDescription({ type: 'offer', sdp: offer });
        const answer = await sendOffer(offer);
        if (!isClosed) await peer.setRemoteDescription({ type: 'answer', sdp: answer });
    }

    peer.onconnectionstatechange = (): void => {
        if (LOST_STATES.includes(peer.connectionState)) return reportFailure(new Error(`connectionState=${peer.connectionState}`));
        if (peer.connectionState !== 'connected') return;
        clearTimeout(timeoutTimer);
        onConnected();
    };
    negotiateSession().catch(reportFailure);
    return closePeer;
}
