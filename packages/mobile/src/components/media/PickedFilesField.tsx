import { formatCount } from '@homestand/shared/format/count';
import { findExceededLimit } from '@homestand/shared/media/limits';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../services/device/context';
import type { MediaSource, PickedMedia } from '../../services/device/media';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../forms/FieldFrame';
import { LocalThumbnail } from './LocalThumbnail';
import { LIMIT_MESSAGES, LIMITS_HINT } from './mediaText';
import { PermissionDenied } from './PermissionDenied';
import { TileGrid } from './TileGrid';

const SOURCES: { source: MediaSource; label: string; icon: IconName }[] = [
    { source: 'library', label: 'Library', icon: 'image-multiple' },
    { source: 'photoCamera', label: 'Take photo', icon: 'camera' },
    { source: 'videoCamera', label: 'Take video', icon: 'video' },
];

function describeRefusals(files: PickedMedia[]): string | null {
    const limitCodes = files.flatMap((file) => findExceededLimit(file) ?? []);
    if (limitCodes.length === 0) return null;
    const reasons = [...new Set(limitCodes)].map((code) => LIMIT_MESSAGES[code]);
    return [`${formatCount(limitCodes.length, 'item was', 'items were')} left out.`, ...reasons].join(' ');
}

function PickedFileTile({ file, label, onRemove }: { file: PickedMedia; label: string; onRemove: () => void }): ReactNode {
    return (
        <View>
            <LocalThumbnail {...file} />
            <Touchable aria-label={label} style={styles.removeTarget} onPress={onRemove}>
                <View style={styles.removeBadge}>
                    <Icon name="close" size={16} color={palette.white} />
                </View>
            </Touchable>
        </View>
    );
}

/** The `files` field. A file that exceeds a limit is left out here, so it is never sent. */
export function PickedFilesField(): ReactNode {
    const { colors } = useAppTheme();
    const { pickMedia } = useDeviceServices();
    const [{ value: files }, meta, { setValue }] = useField<PickedMedia[]>('files');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [isDenied, setIsDenied] = useState(false);
    const [isPicking, setIsPicking] = useState(false);

    async function addFiles(source: MediaSource): Promise<void> {
        const result = await pickMedia(source);
        if (result === 'permissionDenied') return setIsDenied(true);
        setErrorMessage(describeRefusals(result));
        await setValue([...files, ...result.filter((file) => !findExceededLimit(file))]);
    }

    function startPicking(source: MediaSource): void {
        setIsPicking(true);
        addFiles(source)
            .catch(() => setErrorMessage('That didn’t open. Please try again.'))
            .finally(() => setIsPicking(false));
    }

    const hint = isPicking ? 'Getting your photos and videos…' : LIMITS_HINT;
    return (
        <FieldFrame label="Photos and videos" hint={hint} error={meta.touched ? meta.error : undefined}>
            <TileGrid columnCount={SOURCES.length}>
                {SOURCES.map(({ source, label, icon }) => (
                    <Touchable key={source} disabled={isPicking} style={styles.sourceTarget} onPress={() => startPicking(source)}>
                        <Card style={styles.source}>
                            <Icon name={icon} size={26} color={colors.link} />
                            <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.sourceLabel}>
                                {label}
                            </Text>
                        </Card>
                    </Touchable>
                ))}
                {files.map((file, index) => (
                    <PickedFileTile
                        key={file.uri}
                        file={file}
                        label={`Remove ${file.kind} ${index + 1}`}
                        onRemove={() => setValue(files.filter((otherFile) => otherFile !== file))}
                    />
                ))}
            </TileGrid>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            {isDenied && (
                <Sheet title="Camera" onClose={() => setIsDenied(false)}>
                    <PermissionDenied
                        title="Camera access is off"
                        message="Turn on the camera for Homestand in your phone’s settings. You can still pick from your library."
                    />
                </Sheet>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    sourceTarget: { flexGrow: 1 },
    source: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs, borderRadius: radius.control },
    sourceLabel: { textAlign: 'center' },
    removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
    removeBadge: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: palette.navy },
});
