import { canBroadcast } from '@homestand/shared/roster/roles';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCapturePermission } from '../../state/streaming/useCapturePermission';
import { useStream } from '../../state/streaming/useStream';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState, Skeleton } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { PermissionDenied } from '../media/PermissionDenied';
import { BroadcastCameraScreen } from './BroadcastCameraScreen';

const CAMERA_SKELETON = (
    <>
        <Skeleton flex={1} />
        <Skeleton height={120} />
    </>
);

export function BroadcastScreen(): ReactNode {
    const { id: gameId } = useLocalSearchParams<{ id: string }>();
    const isAllowed = canBroadcast(useTeam());
    const streamQuery = useStream(gameId);
    const { permission, requestPermission } = useCapturePermission();
    // Stays true, so that a restart of the video server during a broadcast does not close the camera.
    const [hasReadyServer, setHasReadyServer] = useState(false);
    if (streamQuery.data?.isServerReady && !hasReadyServer) setHasReadyServer(true);

    if (isAllowed && hasReadyServer && permission === 'granted' && streamQuery.data) {
        return <BroadcastCameraScreen stream={streamQuery.data} />;
    }

    function renderPrerequisite(): ReactNode {
        if (!isAllowed) {
            const message = 'A coach can let you stream games from the Members screen. Until then you can watch in the app.';
            return (
                <EmptyState icon="video-off-outline" title="Ask a coach first" message={message}>
                    <Button variant="outline" label="Go back" onPress={navigateBack} />
                </EmptyState>
            );
        }
        if (!hasReadyServer) {
            const message =
                'Live video isn’t available right now. Family can still follow the score and every play from a watch link.';
            return (
                <EmptyState icon="video-off-outline" title="No live video" message={message}>
                    <Button variant="outline" label="Check again" onPress={() => streamQuery.refetch()} />
                </EmptyState>
            );
        }
        if (permission === 'checking') return <LoadingState>{CAMERA_SKELETON}</LoadingState>;
        if (permission === 'denied') {
            const message =
                'Homestand needs the camera and the microphone to stream the game. Turn both on in Settings, then come back.';
            return <PermissionDenied title="Allow the camera" message={message} />;
        }
        const message = 'Homestand needs your camera and microphone. Nothing is sent until you tap Go live.';
        return (
            <EmptyState icon="video-outline" title="Stream the game" message={message}>
                <Button label="Continue" onPress={requestPermission} />
            </EmptyState>
        );
    }

    return (
        <Screen title="Go live" hasBackButton>
            <QueryBoundary query={streamQuery} skeleton={CAMERA_SKELETON}>
                {() => <ScrollContent>{renderPrerequisite()}</ScrollContent>}
            </QueryBoundary>
        </Screen>
    );
}
