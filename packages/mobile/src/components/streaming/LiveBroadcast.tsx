import { MANUAL_CLIP_DURATION_SEC } from '@homestand/shared/streaming/limits';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import type { CameraFacing } from '../../services/device/video';
import { useBroadcast, type BroadcastEndReason } from '../../state/streaming/useBroadcast';
import { useCreateClip } from '../../state/streaming/useClips';
import { Notice } from '../common/Notice';
import { BroadcastBadges } from './BroadcastBadges';
import { StopButton } from './BroadcastControls';
import { BroadcastLayout, type BroadcastFrame } from './BroadcastLayout';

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
    const createClip = useCreateClip(gameId);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const showToast = useToast();
    const onError = useErrorToast({
        NOTHING_RECORDED: 'There’s no video to clip yet. Try again in a few seconds.',
        TOO_MANY_CLIPS: 'This game has all the clips it can hold.',
    });

    usePreventRemove(true, async ({ data }) => {
        if (await confirm(END_QUESTION)) navigation.dispatch(data.action);
    });

    function saveClip(): void {
        const message = `Saving the last ${MANUAL_CLIP_DURATION_SEC} seconds to Highlights.`;
        createClip.mutate(undefined, { onSuccess: () => showToast(message), onError });
    }

    return (
        <BroadcastLayout
            frame={frame}
            picture={cameraStream && <StreamView stream={cameraStream} isMirrored={facing === 'front'} />}
            badges={<BroadcastBadges status={status} quality={quality} viewerCount={viewerCount} />}
            notice={
                status === 'reconnecting' && (
                    <Notice icon="wifi-off" message="The signal dropped. Keep filming: we’ll try for one minute." />
                )
            }
            mainButton={<StopButton onPress={async () => (await confirm(END_QUESTION)) && onEnded('stopped')} />}
            onClip={status === 'live' && !createClip.isPending ? saveClip : undefined}
        />
    );
}
