import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/store';
import { selectUploadsState } from '../../state/uploads/uploadsSlice';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ProgressBar } from './ProgressBar';
import { describeQueue } from './uploadText';

/** Summarizes the queue and opens it. Renders nothing while the queue is empty. */
export function UploadStatusCard(): ReactNode {
    const { colors } = useAppTheme();
    const state = useAppSelector(selectUploadsState);
    const { uploads, transfer, completedCount } = state;
    if (uploads.length === 0) return null;

    const hasFailure = uploads.some(({ nextAttemptMs }) => nextAttemptMs === null);
    return (
        <Touchable onPress={() => router.push('/upload-queue')}>
            <Card style={styles.card}>
                <Icon name={hasFailure ? 'alert-circle' : 'cloud-upload'} color={hasFailure ? colors.dangerText : colors.link} />
                <View style={styles.summary}>
                    <Text variant="label" maxFontSizeMultiplier={1.4}>
                        {describeQueue(state)}
                    </Text>
                    {transfer && (
                        <ProgressBar percent={(completedCount * 100 + transfer.percent) / (completedCount + uploads.length)} />
                    )}
                </View>
                <Icon name="chevron-right" />
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.sm },
    summary: { flex: 1, gap: 6 },
});
