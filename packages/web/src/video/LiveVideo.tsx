import styled from '@emotion/styled';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiAccessPoint, mdiCircle, mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { StatusPanel } from '../components/StatusPanel';
import { OverlayButton, StatusOverlay } from './overlays';
import { useLiveVideo } from './useLiveVideo';

interface LiveVideoProps {
    token: string;
    isMuted: boolean;
    onMutedChange: (isMuted: boolean) => void;
    onDelayChange: (delayMs: number) => void;
}

export function LiveVideo({ token, isMuted, onMutedChange, onDelayChange }: LiveVideoProps): ReactNode {
    const videoRef = useLiveVideo(token, onDelayChange);
    const [hasPicture, setHasPicture] = useState(false);

    function toggleSound(): void {
        onMutedChange(!isMuted);
        // A phone in low-power mode starts no video by itself, so this tap also starts it.
        videoRef.current?.play().catch(() => null);
    }

    return (
        <>
            <Video
                ref={videoRef}
                aria-label="Live video"
                autoPlay
                playsInline
                muted={isMuted}
                onLoadedData={() => setHasPicture(true)}
                onEmptied={() => setHasPicture(false)}
                // A browser may refuse to start with sound after a reconnection.
                onCanPlay={({ currentTarget }) => currentTarget.play().catch(() => onMutedChange(true))}
            />
            {hasPicture ? (
                <>
                    <LiveBadge>
                        <Icon path={mdiCircle} size={10} /> LIVE
                    </LiveBadge>
                    <SoundButton aria-label={isMuted ? undefined : 'Mute'} onClick={toggleSound}>
                        <Icon path={isMuted ? mdiVolumeOff : mdiVolumeHigh} />
                        {isMuted && 'Tap for sound'}
                    </SoundButton>
                </>
            ) : (
                <StatusOverlay>
                    <StatusPanel iconPath={mdiAccessPoint} title="Connecting" message="The picture is on its way." />
                </StatusOverlay>
            )}
        </>
    );
}

const Video = styled.video({ position: 'absolute', width: '100%', height: '100%' });

const LiveBadge = styled.span({
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    display: 'flex',
    alignItems: 'center',
    gap: spacing.xs,
    padding: `2px ${spacing.sm}px`,
    borderRadius: radius.pill,
    background: palette.live,
    color: palette.white,
    fontSize: '0.75rem',
    fontWeight: 600,
});

const SoundButton = styled(OverlayButton)({ right: spacing.sm, bottom: spacing.sm });
