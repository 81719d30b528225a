class FakePeerConnection {
    connectionState = 'new';
    onconnectionstatechange = null;
    ontrack = null;
    preferredCodecs = null;

    addTransceiver() {
        return {
            sender: { getParameters: () => ({ encodings: [{}] }), setParameters: async () => {} },
            setCodecPreferences: (codecs) => (this.preferredCodecs = codecs),
        };
    }

    createOffer = async () => ({ type: 'offer', sdp: 'v=0' });
    setLocalDescription = async () => {};
    getStats = async () => new Map();

    async setRemoteDescription() {
        this.ontrack?.({ streams: ['remoteStream'] });
        this.setConnectionState('connected');
    }

    setConnectionState(connectionState) {
        this.connectionState = connectionState;
        this.onconnectionstatechange?.();
    }

    close() {
        this.connectionState = 'closed';
    }
}

/** Returns the options that both clients take, and the peers that they have created. */
export function createFakeNetwork() {
    const peers = [];
    const createPeerConnection = () => peers[peers.push(new FakePeerConnection()) - 1];
    return { peers, createPeerConnection, sendOffer: jest.fn().mockResolvedValue('v=0') };
}
