import { MANUAL_CLIP_DURATION_SEC } from '@homestand/shared/streaming/limits';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import type { CameraFacing } from '../../services/device/video';
import { useBroadcast, type BroadcastEndReason } from '../../state/streaming/useBroadcast';
import { useCreateClip } from '../../state/streaming/useClips';
import { Notice } from '../common/Notice';
import { BroadcastBadges } from './BroadcastBadges';
import { StopButton } from './BroadcastControls';
import { BroadcastLayout, type BroadcastFrame } from './BroadcastLayout';

const CLIP_NOTICE_DURATION_MS = 4_000;
const END_QUESTION = {
    title: 'End the stream?',
    message: 'The video stops for everyone watching. You can go live again on the same link.',
    confirmLabel: 'End now',
    cancelLabel: 'Stay live',
    isDestructive: true,
};

interface LiveBroadcastProps {
    gameId: string;
    frame: BroadcastFrame;
    facing: CameraFacing;
    viewerCount: number;
    onEnded(reason: BroadcastEndReason | 'stopped'): void;
}

export function LiveBroadcast({ gameId, frame, facing, viewerCount, onEnded }: LiveBroadcastProps): ReactNode {
    const { StreamView } = useDeviceServices();
    const { status, quality, cameraStream } = useBroadcast({ gameId, facing, isMuted: frame.isMuted, onEnded });
    const { mutate: createClip, reset: resetClip, isPending: isClipPending, isSuccess: isClipRequested } = useCreateClip(gameId);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const onError = useErrorToast({
        NOTHING_RECORDED: 'There’s no video to clip yet. Try again in a few seconds.',
        TOO_MANY_CLIPS: 'This game has all the clips it can hold.',
    });

    usePreventRemove(true, async ({ data }) => {
        if (await confirm(END_QUESTION)) navigation.dispatch(data.action);
    });

    useEffect(() => {
        if (!isClipRequested) return;
        const timer = setTimeout(resetClip, CLIP_NOTICE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isClipRequested, resetClip]);

    function renderNotice(): ReactNode {
        if (status === 'reconnecting')
            return <Notice icon="wifi-off" message="The signal dropped. Keep filming: we’ll try for one minute." />;
        return (
            isClipRequested && (
                <Notice tone="success" message={`Saving the last ${MANUAL_CLIP_DURATION_SEC} seconds to Highlights.`} />
            )
        );
    }

    return (
        <BroadcastLayout
            frame={frame}
            picture={cameraStream && <StreamView stream={cameraStream} isMirrored={facing === 'front'} />}
            badges={<BroadcastBadges status={status} quality={quality} viewerCount={viewerCount} />}
            notice={renderNotice()}
            mainButton={<StopButton onPress={async () => (await confirm(END_QUESTION)) && onEnded('stopped')} />}
            onClip={status === 'live' && !isClipPending ? () => createClip(undefined, { onError }) : undefined}
        />
    );
}
