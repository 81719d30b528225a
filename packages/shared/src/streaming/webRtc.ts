// The part of the WebRTC API that the browser and react-native-webrtc have in common.

interface MediaTrack {
    readonly kind: string;
    enabled: boolean;
}

export interface TrackStream {
    getTracks(): MediaTrack[];
}

export interface Codec {
    readonly mimeType: string;
}

interface SendParameters {
    degradationPreference?: string | null;
    encodings: { maxBitrate?: number | null }[];
}

interface Transceiver {
    sender: { getParameters(): SendParameters; setParameters(parameters: SendParameters): Promise<void> };
    setCodecPreferences(codecs: Codec[]): void;
}

interface SessionDescription {
    type: 'offer' | 'answer';
    sdp: string;
}

export interface StatsEntry {
    type: string;
    nominated?: boolean;
    currentRoundTripTime?: number;
    availableOutgoingBitrate?: number;
    qualityLimitationReason?: string;
}

export interface PeerConnection {
    readonly connectionState: string;
    /** The platforms type their event handlers differently, and this package only assigns them. */
    onconnectionstatechange: unknown;
    ontrack: unknown;
    addTransceiver(source: MediaTrack | string, init: { direction: 'sendonly' | 'recvonly' }): Transceiver;
    createOffer(): Promise<{ sdp?: string }>;
    setLocalDescription(description: SessionDescription): Promise<void>;
    setRemoteDescription(description: SessionDescription): Promise<void>;
    getStats(): Promise<{ forEach(callback: (entry: StatsEntry) => void): void }>;
    close(): void;
}

/** No STUN or TURN server is needed, because every connection goes to the server's own address. */
export const PEER_CONFIGURATION = { iceServers: [], bundlePolicy: 'max-bundle' as const };

/** Posts an SDP offer and resolves to the answer. */
export type SendOffer = (offer: string) => Promise<string>;

/** The options that make the API client send and receive SDP. */
export function createSdpRequest(offer: string): {
    body: string;
    bodySerializer: (body: string) => string;
    headers: Record<string, string>;
    parseAs: 'text';
} {
    return { body: offer, bodySerializer: String, headers: { 'Content-Type': 'application/sdp' }, parseAs: 'text' };
}
