import styled from '@emotion/styled';
import { darkColors, MINIMUM_TOUCH_SIZE, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { WIDE_WINDOW } from '../styles/theme';

const SKELETON_ROW_COUNT = 5;

/** `stage` is the video and the scoreboard. The children go below it, or beside it in a wide window. */
export function GameColumns({ stage, children }: PropsWithChildren<{ stage: ReactNode }>): ReactNode {
    return (
        <Columns>
            <Stage>{stage}</Stage>
            <Details>{children}</Details>
        </Columns>
    );
}

export function GameSkeleton(): ReactNode {
    const stage = (
        <>
            <div style={{ aspectRatio: '16 / 9', background: palette.navy }} />
            <div style={{ height: 116, background: palette.scoreboardPanel }} />
        </>
    );
    return (
        <div role="progressbar" aria-label="Loading">
            <GameColumns stage={stage}>
                {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                    <SkeletonRow key={index} />
                ))}
            </GameColumns>
        </div>
    );
}

const Columns = styled.div({
    display: 'grid',
    gridTemplateColumns: '100%',
    alignItems: 'start',
    [WIDE_WINDOW]: { gridTemplateColumns: 'minmax(0, 1fr) 400px', gap: spacing.xl },
});
const Stage = styled.div({ [WIDE_WINDOW]: { position: 'sticky', top: spacing.lg, overflow: 'hidden', borderRadius: radius.card } });
const Details = styled.div({
    display: 'grid',
    gridTemplateColumns: '100%',
    gap: spacing.lg,
    padding: spacing.lg,
    [WIDE_WINDOW]: { padding: 0 },
});
const SkeletonRow = styled.div({ height: MINIMUM_TOUCH_SIZE, borderRadius: radius.control, background: darkColors.card });
