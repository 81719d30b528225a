import styled from '@emotion/styled';
import { darkColors, MINIMUM_TOUCH_SIZE, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiClose, mdiVideoOff } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { StatusPanel } from '../components/StatusPanel';
import { displayText } from '../styles/theme';
import type { SpectatorClip } from './useClips';

function openDialog(dialog: HTMLDialogElement | null): void {
    if (dialog && !dialog.open) dialog.showModal();
}

export function ClipDialog({ clip, onClose }: { clip: SpectatorClip; onClose: () => void }): ReactNode {
    const [hasFailed, setHasFailed] = useState(false);
    return (
        <Dialog ref={openDialog} aria-label={clip.caption} onClose={onClose}>
            <TitleRow method="dialog">
                <h2>{clip.caption}</h2>
                <button aria-label="Close">
                    <Icon path={mdiClose} size={24} />
                </button>
            </TitleRow>
            {hasFailed ? (
                <StatusPanel
                    iconPath={mdiVideoOff}
                    title="Clip unavailable"
                    message="It was removed, or your connection dropped."
                />
            ) : (
                <Video
                    src={clip.videoUrl}
                    poster={clip.thumbnailUrl}
                    autoPlay
                    controls
                    playsInline
                    onError={() => setHasFailed(true)}
                />
            )}
        </Dialog>
    );
}

const Dialog = styled.dialog({
    width: 880,
    maxWidth: `calc(100% - ${spacing.lg}px)`,
    margin: 'auto',
    padding: 0,
    border: 0,
    borderRadius: radius.card,
    background: darkColors.card,
    color: darkColors.text,
    '&::backdrop': { background: palette.scrim },
});

const TitleRow = styled.form({
    display: 'flex',
    alignItems: 'center',
    padding: `${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.lg}px`,
    h2: { ...displayText, flex: 1, fontSize: '1.375rem', overflowWrap: 'anywhere' },
    button: { display: 'grid', placeItems: 'center', width: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE },
});

const Video = styled.video({
    display: 'block',
    width: '100%',
    maxHeight: '70vh',
    aspectRatio: '16 / 9',
    background: palette.black,
});
