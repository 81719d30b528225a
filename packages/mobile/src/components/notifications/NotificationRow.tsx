import type { Schemas } from '@homestand/shared/api/types';
import { formatDateTime } from '@homestand/shared/format/dateTime';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../state/teams/TeamContext';
import { getToneColors, useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CATEGORY_ICONS: Record<Schemas['Notification']['category'], IconName> = {
    reminders: 'alarm',
    changes: 'calendar-edit',
    media: 'image-multiple-outline',
    team: 'bullhorn-outline',
};

interface NotificationRowProps {
    notification: Schemas['Notification'];
    onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
    const { category, title, body, teamName, time, isRead } = notification;
    const { timeZone } = useTeam();
    const { backgroundColor, color } = getToneColors(useAppTheme().colors, isRead ? 'neutral' : 'warning');
    return (
        <Touchable style={styles.row} onPress={onPress}>
            <View style={[styles.iconCircle, { backgroundColor }]}>
                <Icon name={CATEGORY_ICONS[category]} size={20} color={color} />
            </View>
            <View style={styles.text}>
                <Text variant="bodyStrong">{title}</Text>
                {body ? <Text variant="caption">{body}</Text> : null}
                <Text variant="caption" isMuted>
                    {teamName} · {formatDateTime(time, timeZone)}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    iconCircle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    text: { flex: 1, gap: 2 },
});
