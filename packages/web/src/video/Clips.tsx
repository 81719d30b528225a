import styled from '@emotion/styled';
import { darkColors, MINIMUM_TOUCH_SIZE, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiMovieOpenStar, mdiPlayCircle } from '@mdi/js';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { StatusPanel } from '../components/StatusPanel';
import { ClipDialog } from './ClipDialog';
import type { SpectatorClip } from './useClips';

function ClipOpener({ clip, className, children }: PropsWithChildren<{ clip: SpectatorClip; className?: string }>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <button className={className} aria-label={`Play clip: ${clip.caption}`} onClick={() => setIsOpen(true)}>
                {children}
            </button>
            {isOpen && <ClipDialog clip={clip} onClose={() => setIsOpen(false)} />}
        </>
    );
}

/** Renders nothing for a play without a clip. */
export function PlayClipButton({ clips, playId }: { clips: SpectatorClip[]; playId: string }): ReactNode {
    const clip = clips.find((candidate) => candidate.playId === playId);
    if (!clip) return null;
    return (
        <IconOpener clip={clip}>
            <Icon path={mdiPlayCircle} size={28} />
        </IconOpener>
    );
}

export function ClipList({ clips }: { clips: SpectatorClip[] }): ReactNode {
    if (clips.length === 0) {
        const message = 'While the game is streamed, hits and strikeouts show up here moments after they happen.';
        return <StatusPanel iconPath={mdiMovieOpenStar} title="No clips yet" message={message} />;
    }
    return (
        <List>
            {clips.map((clip) => (
                <li key={clip.mediaId}>
                    <RowOpener clip={clip}>
                        <img src={clip.thumbnailUrl} alt="" loading="lazy" width={112} height={63} />
                        <strong>{clip.caption}</strong>
                        <Icon path={mdiPlayCircle} size={28} />
                    </RowOpener>
                </li>
            ))}
        </List>
    );
}

const IconOpener = styled(ClipOpener)({
    flexShrink: 0,
    display: 'grid',
    placeItems: 'center',
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    color: palette.amber,
});

const List = styled.ul({ display: 'grid', gap: spacing.sm, padding: 0, listStyle: 'none' });

const RowOpener = styled(ClipOpener)({
    display: 'flex',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    padding: spacing.sm,
    borderRadius: radius.card,
    background: darkColors.card,
    textAlign: 'left',
    img: { borderRadius: radius.pill, objectFit: 'cover', background: palette.black },
    strong: { flex: 1, overflowWrap: 'anywhere' },
    svg: { color: palette.amber },
});
