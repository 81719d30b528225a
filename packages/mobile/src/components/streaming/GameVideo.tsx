import { formatDate } from '@homestand/shared/format/dateTime';
import { spacing } from '@homestand/shared/theme/tokens';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLandscapeLock } from '../../state/streaming/useLandscapeLock';
import { useStream } from '../../state/streaming/useStream';
import { useTeam } from '../../state/teams/TeamContext';
import { useAppTheme } from '../../styles/theme';
import { ListRow } from '../common/ListRow';
import { LivePlayer, type LivePlayerProps } from './LivePlayer';
import { VideoFrame, VideoStatus } from './VideoFrame';

/** The live picture, a link to the replay after the stream, or nothing for a game without video. */
export function GameVideo(props: Pick<LivePlayerProps, 'gameId' | 'scoreboard' | 'onDelayChange'>): ReactNode {
    const { colors } = useAppTheme();
    const { timeZone } = useTeam();
    const stream = useStream(props.gameId).data;
    // A covered screen stays mounted, and must not keep downloading video or playing sound.
    const isFocused = useIsFocused();
    const [isMuted, setIsMuted] = useState(true);
    const [isFullScreen, setIsFullScreen] = useState(false);
    useLandscapeLock(isFullScreen && stream?.status === 'live');

    if (!stream || stream.status === 'idle') return null;
    if (stream.status === 'ended') {
        if (!stream.recording) return null;
        return (
            <View style={[styles.replay, { backgroundColor: colors.card, borderColor: colors.border }]}>
                <ListRow
                    icon="play-circle"
                    title="Watch the replay"
                    subtitle={`Available until ${formatDate(stream.recording.expiresAt, timeZone)}`}
                    onPress={() => router.push(`/game/${props.gameId}/replay`)}
                />
            </View>
        );
    }
    if (stream.status !== 'live' || !isFocused) {
        return (
            <VideoFrame>
                <VideoStatus label={stream.status === 'reconnecting' ? 'Reconnecting' : 'Connecting'} />
            </VideoFrame>
        );
    }
    return (
        <LivePlayer
            {...props}
            key={stream.sourceId}
            playbackPath={stream.playbackPath}
            isMuted={isMuted}
            isFullScreen={isFullScreen}
            onToggleMute={() => setIsMuted(!isMuted)}
            onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        />
    );
}

const styles = StyleSheet.create({
    replay: { paddingHorizontal: spacing.lg, borderBottomWidth: 1 },
});
