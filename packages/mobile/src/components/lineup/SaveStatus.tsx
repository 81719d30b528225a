import { palette } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsServerReachable } from '../../services/reachability';
import { useLineupDraftState, type LineupDraft } from '../../state/lineups/lineupDrafts';
import { isSendable } from '../../state/lineups/sendLineupDraft';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

function describeSaveStatus(draft: LineupDraft | undefined, isServerReachable: boolean): { icon: IconName; label: string } {
    if (!draft) return { icon: 'cloud-check-outline', label: 'Saved' };
    if (isSendable(draft) && isServerReachable) return { icon: 'cloud-upload-outline', label: 'Saving' };
    return { icon: 'cellphone-check', label: 'On phone' };
}

export function SaveStatus({ eventId }: { eventId: string }): ReactNode {
    const { icon, label } = describeSaveStatus(useLineupDraftState().drafts[eventId], useIsServerReachable());
    return (
        <View style={styles.status}>
            <Icon name={icon} size={18} color={palette.mutedOnNavy} />
            <Text variant="badge" color={palette.mutedOnNavy} maxFontSizeMultiplier={1.2}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { minWidth: 48, alignItems: 'center' },
});
