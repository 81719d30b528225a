import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import type { CameraFacing } from '../../services/device/video';
import type { BroadcastEndReason } from '../../state/streaming/useBroadcast';
import { useStartStream } from '../../state/streaming/useStream';
import { Notice } from '../common/Notice';
import { StartButton } from './BroadcastControls';
import { BroadcastLayout, type BroadcastFrame } from './BroadcastLayout';
import { OverlayBadge } from './Overlay';

export type PreviewReason = BroadcastEndReason | 'stopped' | 'notStarted';

const FAILURE_MESSAGES: Record<BroadcastEndReason, string> = {
    timedOut: 'The stream ended after a minute without signal. Go live again to continue on the same link.',
    forbidden: 'The stream ended because you can no longer go live for this game. Ask a coach.',
    unsupportedCodec: 'This phone can’t send video in the format that viewers need. Try another phone.',
    cameraFailed: 'The camera didn’t start. Close other apps that use it and try again.',
};

function formatInUseMessage(broadcasterName: unknown): string {
    return `${broadcasterName ?? 'Someone else'} is live from another phone. You can go live when that stream ends.`;
}

function PreviewNotice({ stream, reason }: Pick<BroadcastPreviewProps, 'stream' | 'reason'>): ReactNode {
    const retention = `The team can replay the game for ${formatCount(stream.retentionDays, 'day')}.`;
    if (stream.otherBroadcasterName)
        return <Notice icon="account-voice" message={formatInUseMessage(stream.otherBroadcasterName)} />;
    if (reason === 'notStarted')
        return <Notice tone="neutral" message={`Your team and anyone with the link can watch. ${retention}`} />;
    if (reason === 'stopped') return <Notice tone="success" message={`Stream ended. ${retention}`} />;
    return <Notice tone="danger" message={FAILURE_MESSAGES[reason]} />;
}

interface BroadcastPreviewProps {
    stream: Schemas['StreamDetails'];
    frame: BroadcastFrame;
    facing: CameraFacing;
    reason: PreviewReason;
    onStarted(): void;
}

export function BroadcastPreview({ stream, frame, facing, reason, onStarted }: BroadcastPreviewProps): ReactNode {
    const { CameraPreview } = useDeviceServices();
    const startStream = useStartStream(stream.gameId);
    const onError = useErrorToast({
        STREAM_IN_USE: ({ broadcasterName }) => formatInUseMessage(broadcasterName),
        STREAMING_UNAVAILABLE: 'Live video isn’t available right now. Try again in a moment.',
        GAME_CANCELLED: 'This game was cancelled, so it can’t be streamed.',
    });
    return (
        <BroadcastLayout
            frame={frame}
            picture={<CameraPreview facing={facing} />}
            badges={<OverlayBadge icon="video-off" label="Not live" />}
            notice={<PreviewNotice stream={stream} reason={reason} />}
            mainButton={
                <StartButton
                    isLoading={startStream.isPending}
                    disabled={stream.otherBroadcasterName !== null}
                    onPress={() => startStream.mutate(undefined, { onSuccess: onStarted, onError })}
                />
            }
        />
    );
}
