import styled from '@emotion/styled';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiFullscreen, mdiFullscreenExit } from '@mdi/js';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { OverlayButton } from './overlays';

/**
 * The 16:9 area of the picture. Full screen enlarges this element and not the video, so the scoreboard stays visible. An iPhone
 * has no full screen for elements, and there it fills the browser's window.
 */
export function VideoStage({ scoreboard, children }: PropsWithChildren<{ scoreboard: ReactNode }>): ReactNode {
    const stageRef = useRef<HTMLDivElement>(null);
    const [isFullScreen, setIsFullScreen] = useState(false);

    useEffect(() => {
        const handleChange = (): void => setIsFullScreen(document.fullscreenElement !== null);
        document.addEventListener('fullscreenchange', handleChange);
        return () => document.removeEventListener('fullscreenchange', handleChange);
    }, []);

    function toggleFullScreen(): void {
        setIsFullScreen(!isFullScreen);
        if (document.fullscreenElement) void document.exitFullscreen();
        else if (document.fullscreenEnabled && !isFullScreen) void stageRef.current?.requestFullscreen();
    }

    return (
        <Stage ref={stageRef} data-full-screen={isFullScreen}>
            {children}
            {isFullScreen && <ScoreboardOverlay>{scoreboard}</ScoreboardOverlay>}
            <FullScreenButton aria-label={isFullScreen ? 'Exit full screen' : 'Full screen'} onClick={toggleFullScreen}>
                <Icon path={isFullScreen ? mdiFullscreenExit : mdiFullscreen} />
            </FullScreenButton>
        </Stage>
    );
}

const Stage = styled.div({
    position: 'relative',
    aspectRatio: '16 / 9',
    background: palette.black,
    '&[data-full-screen=true]': { position: 'fixed', inset: 0, zIndex: 1, aspectRatio: 'auto' },
});

const ScoreboardOverlay = styled.div({
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    width: 344,
    overflow: 'hidden',
    borderRadius: radius.card,
    '@media (orientation: portrait)': { bottom: 60 },
    '@media (max-height: 480px)': { scale: '0.75', transformOrigin: 'bottom left' },
});

const FullScreenButton = styled(OverlayButton)({ top: spacing.sm, right: spacing.sm });
