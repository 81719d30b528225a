import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../state/imports/useImportDrafts';
import { useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface DraftSummary {
    title: string;
    subtitle: string;
}

interface DraftRowProps extends DraftSummary {
    draft: Draft<unknown>;
    error?: string;
    onToggle: () => void;
    onEdit: () => void;
}

export function DraftRow({ draft, title, subtitle, error, onToggle, onEdit }: DraftRowProps): ReactNode {
    const { colors } = useAppTheme();
    const { isIncluded, isDuplicate, rowNumber, warnings } = draft;
    return (
        <View style={styles.row}>
            <IconButton
                role="checkbox"
                aria-checked={isIncluded}
                label={`Import ${title}`}
                icon={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isIncluded ? colors.primary : colors.muted}
                onPress={onToggle}
            />
            <Touchable style={styles.details} onPress={onEdit}>
                <View style={styles.text}>
                    <Text variant="bodyStrong" isMuted={!isIncluded}>
                        {title}
                    </Text>
                    <Text variant="caption" isMuted>
                        {isIncluded ? subtitle : [isDuplicate ? 'Already added' : 'Skipped', subtitle].filter(Boolean).join(' · ')}
                    </Text>
                    {isIncluded && warnings.length > 0 && (
                        <Text variant="caption" color={colors.warningText}>
                            Row {rowNumber}: {warnings.join(' ')}
                        </Text>
                    )}
                    {error && (
                        <Text variant="label" color={colors.dangerText}>
                            {error}
                        </Text>
                    )}
                </View>
                <Icon name="pencil-outline" size={20} />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
    details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
    text: { flex: 1 },
});
