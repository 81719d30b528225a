import styled from '@emotion/styled';
import { MINIMUM_TOUCH_SIZE, palette, radius, spacing } from '@homestand/shared/theme/tokens';

/** Opaque, so that it can be read over any picture. */
export const OverlayButton = styled.button({
    position: 'absolute',
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    padding: `0 ${spacing.md}px`,
    borderRadius: radius.round,
    background: palette.scoreboardPanel,
    fontSize: '0.875rem',
    fontWeight: 600,
});

export const StatusOverlay = styled.div({ position: 'absolute', inset: 0, display: 'flex', background: palette.navy });
