import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClips } from '../../state/streaming/useClips';
import { useAppTheme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

/** Renders nothing for a play without a clip. */
export function PlayClipButton({ gameId, playId }: { gameId: string; playId: string }): ReactNode {
    const { colors } = useAppTheme();
    const clip = useClips(gameId).data?.find((candidate) => candidate.playId === playId);
    if (!clip) return null;
    return (
        <IconButton
            icon="play-circle"
            label={`Play clip: ${clip.caption}`}
            color={colors.link}
            onPress={() => router.push(`/media/${clip.mediaId}`)}
        />
    );
}
