import type { StatsEntry } from './webRtc';

export type ConnectionQuality = 'good' | 'fair' | 'poor';

const FAIR_ROUND_TRIP_SEC = 0.3;
const POOR_ROUND_TRIP_SEC = 0.8;
const POOR_BITRATE = 500_000;
const FAIR_BITRATE = 1_500_000;

/** The bandwidth estimate counts only while it limits the encoder, because it stays low for a still picture. */
export function rateConnection(entries: StatsEntry[]): ConnectionQuality {
    const candidatePair = entries.find(({ type, nominated }) => type === 'candidate-pair' && nominated);
    const roundTripSec = candidatePair?.currentRoundTripTime ?? 0;
    const isLimited = entries.some(({ qualityLimitationReason }) => qualityLimitationReason === 'bandwidth');
    const bitrate = isLimited ? (candidatePair?.availableOutgoingBitrate ?? 0) : Infinity;
    if (roundTripSec > POOR_ROUND_TRIP_SEC || bitrate < POOR_BITRATE) return 'poor';
    return roundTripSec > FAIR_ROUND_TRIP_SEC || bitrate < FAIR_BITRATE ? 'fair' : 'good';
}
