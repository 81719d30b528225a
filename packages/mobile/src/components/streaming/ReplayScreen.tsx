import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatDate } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { useEvent as usePlayerEvent } from 'expo';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useEvent } from '../../state/schedule/useEvents';
import { useClips } from '../../state/streaming/useClips';
import { useDeleteRecording, useStream } from '../../state/streaming/useStream';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { VideoFrame } from './VideoFrame';

const REPLAY_SKELETON = (
    <>
        <Skeleton aspectRatio={16 / 9} />
        <SkeletonRows rowCount={2} />
    </>
);

function ReplayPlayer({ playbackPath }: { playbackPath: string }): ReactNode {
    const uri = `${useDeviceServices().apiUrl}${playbackPath}/replay.m3u8`;
    const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
    const { status } = usePlayerEvent(player, 'statusChange', { status: player.status });
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!isFocused) player.pause();
    }, [player, isFocused]);

    const retryAction = { label: 'Try again', onPress: () => player.replaceAsync(uri) };
    return (
        <>
            <VideoFrame>
                <VideoView player={player} playsInline style={styles.video} />
            </VideoFrame>
            {status === 'error' && <Notice tone="danger" message="The replay didn’t load." action={retryAction} />}
        </>
    );
}

function DeleteRecordingButton({ gameId }: { gameId: string }): ReactNode {
    const { mutateAsync, isPending } = useDeleteRecording(gameId);
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();

    async function deleteRecording(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Delete this replay?',
            message: 'The video of the whole game goes for everyone. Clips in Highlights stay.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) await mutateAsync().then(() => showToast('Replay deleted.'), showError);
    }
    return <Button variant="danger" icon="delete-outline" label="Delete replay" isLoading={isPending} onPress={deleteRecording} />;
}

function ReplayContent({ stream }: { stream: Schemas['StreamDetails'] }): ReactNode {
    const { gameId, recording, playbackPath } = stream;
    const { timeZone } = useTeam();
    const isStaff = useIsStaff();
    const clips = useClips(gameId).data ?? [];
    const retention = formatCount(stream.retentionDays, 'day');
    if (!recording) {
        const message = `A streamed game can be replayed for ${retention}, unless a coach deletes it. Clips stay in Highlights.`;
        return (
            <EmptyState icon="movie-open-off-outline" title="No replay" message={message}>
                <Button variant="outline" label="Go back" onPress={navigateBack} />
            </EmptyState>
        );
    }
    return (
        <>
            <ReplayPlayer playbackPath={playbackPath} />
            <ScrollContent>
                <RowCard>
                    <ListRow
                        icon="clock-outline"
                        title={`Available until ${formatDate(recording.expiresAt, timeZone)}`}
                        subtitle={`${formatCount(Math.ceil(recording.durationSec / 60), 'minute')} of video, kept for ${retention}`}
                    />
                    <ListRow icon="lock-outline" title="Team only" subtitle="Watch links don’t include the replay" />
                </RowCard>
                {clips.length > 0 && (
                    <>
                        <SectionHeader title="Clips" />
                        <RowCard>
                            {[...clips].reverse().map(({ mediaId, caption }) => (
                                <ListRow
                                    key={mediaId}
                                    icon="play-circle"
                                    title={caption}
                                    onPress={() => router.push(`/media/${mediaId}`)}
                                />
                            ))}
                        </RowCard>
                    </>
                )}
                {isStaff && stream.status === 'ended' && <DeleteRecordingButton gameId={gameId} />}
            </ScrollContent>
        </>
    );
}

export function ReplayScreen(): ReactNode {
    const { id: gameId } = useLocalSearchParams<{ id: string }>();
    const event = useEvent(gameId).data;
    const streamQuery = useStream(gameId);
    return (
        <Screen title="Replay" subtitle={event && formatEventTitle(event)} hasBackButton>
            <QueryBoundary query={streamQuery} skeleton={REPLAY_SKELETON}>
                {(stream) => <ReplayContent stream={stream} />}
            </QueryBoundary>
        </Screen>
    );
}

const styles = StyleSheet.create({
    video: { width: '100%', height: '100%' },
});
