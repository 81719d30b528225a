import type { ConnectionQuality } from '@homestand/shared/streaming/connectionQuality';
import type { PublishStatus } from '@homestand/shared/streaming/publishStream';
import { palette } from '@homestand/shared/theme/tokens';
import { Duration } from 'luxon';
import { useEffect, useState, type ReactNode } from 'react';
import type { IconName } from '../common/Icon';
import { OverlayBadge } from './Overlay';

const HOUR_MS = 3_600_000;

const QUALITY_BADGES: Record<ConnectionQuality, { label: string; icon: IconName; iconColor: string }> = {
    good: { label: 'Good', icon: 'signal-cellular-3', iconColor: palette.ballLight },
    fair: { label: 'Fair', icon: 'signal-cellular-2', iconColor: palette.outLight },
    poor: { label: 'Weak', icon: 'signal-cellular-1', iconColor: palette.strikeLight },
};

function useElapsedTime(): string {
    const [elapsedMs, setElapsedMs] = useState(0);
    useEffect(() => {
        const startMs = Date.now();
        const timer = setInterval(() => setElapsedMs(Date.now() - startMs), 1000);
        return () => clearInterval(timer);
    }, []);
    return Duration.fromMillis(elapsedMs).toFormat(elapsedMs < HOUR_MS ? 'm:ss' : 'h:mm:ss');
}

interface BroadcastBadgesProps {
    status: PublishStatus;
    quality: ConnectionQuality;
    viewerCount: number;
}

export function BroadcastBadges({ status, quality, viewerCount }: BroadcastBadgesProps): ReactNode {
    const elapsedTime = useElapsedTime();
    if (status !== 'live') {
        return (
            <OverlayBadge icon="sync" iconColor={palette.amber} label={status === 'connecting' ? 'Connecting' : 'Reconnecting'} />
        );
    }
    const qualityBadge = QUALITY_BADGES[quality];
    return (
        <>
            <OverlayBadge icon="circle" backgroundColor={palette.live} label={`LIVE ${elapsedTime}`} />
            <OverlayBadge icon="eye" label={String(viewerCount)} accessibilityLabel={`${viewerCount} watching`} />
            <OverlayBadge {...qualityBadge} accessibilityLabel={`Connection: ${qualityBadge.label}`} />
        </>
    );
}
