import { spacing } from '@homestand/shared/theme/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppSelector } from '../../state/store';
import { removeUpload } from '../../state/uploads/uploadQueue';
import { selectUploadsState, uploadActions, type QueuedUpload, type UploadsState } from '../../state/uploads/uploadsSlice';
import { useUploadQueue } from '../../state/uploads/useUploadQueue';
import { useAppTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { LocalThumbnail } from './LocalThumbnail';
import { KIND_NAMES } from './mediaText';
import { ProgressBar } from './ProgressBar';
import { describeQueue, describeUpload } from './uploadText';

function UploadRow({ upload, state }: { upload: QueuedUpload; state: UploadsState }): ReactNode {
    const { colors } = useAppTheme();
    const queue = useUploadQueue();
    const confirm = useConfirm();
    const [fileUri, setFileUri] = useState<string>();
    useEffect(() => void queue.uploadFiles.getFileUri(upload.id).then(setFileUri), [queue, upload.id]);

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Remove this ${upload.kind}?`,
            message: 'It won’t be uploaded. If you took it in Homestand, this is its only copy.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) await removeUpload(queue, upload.id);
    }

    const transfer = state.transfer?.uploadId === upload.id ? state.transfer : null;
    const canRetry = !transfer && (upload.errorCode !== null || state.isPausedForScoring);
    return (
        <View style={styles.row}>
            <View style={styles.thumbnail}>
                <LocalThumbnail kind={upload.kind} durationSec={null} uri={fileUri} />
            </View>
            <View style={styles.text}>
                <Text variant="bodyStrong" numberOfLines={1}>
                    {upload.details.caption || KIND_NAMES[upload.kind]}
                </Text>
                <Text variant="caption" color={upload.nextAttemptMs === null ? colors.dangerText : colors.muted}>
                    {describeUpload(upload, state)}
                </Text>
                {transfer && <ProgressBar percent={transfer.percent} />}
            </View>
            {canRetry && (
                <IconButton
                    icon="refresh"
                    label="Retry now"
                    onPress={() => queue.store.dispatch(uploadActions.retryUpload(upload.id))}
                />
            )}
            <IconButton icon="close" label="Remove upload" onPress={confirmRemoval} />
        </View>
    );
}

function EmptyQueue(): ReactNode {
    return (
        <EmptyState icon="cloud-check-outline" title="All caught up" message="Nothing is waiting to upload.">
            <Button label="Done" onPress={navigateBack} />
        </EmptyState>
    );
}

export function UploadQueueScreen(): ReactNode {
    const state = useAppSelector(selectUploadsState);
    return (
        <Screen title="Uploads" subtitle={state.uploads.length > 0 ? describeQueue(state) : undefined} hasBackButton>
            <CardList
                sections={[{ data: state.uploads }]}
                isRefreshable={false}
                ListEmptyComponent={EmptyQueue}
                renderRow={(upload) => <UploadRow upload={upload} state={state} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, marginRight: -spacing.md },
    thumbnail: { width: 52, marginRight: spacing.md },
    text: { flex: 1, gap: 2 },
});
