import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeam } from '../../state/teams/TeamContext';
import { Text } from '../common/Text';

export function MediaCaption({ media, maxLineCount }: { media: Schemas['Media']; maxLineCount?: number }): ReactNode {
    const { timeZone } = useTeam();
    const taggedPlayers = usePlayers().data?.filter(({ id }) => media.playerIds.includes(id)) ?? [];
    return (
        <View style={styles.lines}>
            {media.caption ? (
                <Text variant="bodyStrong" numberOfLines={maxLineCount}>
                    {media.caption}
                </Text>
            ) : null}
            {taggedPlayers.length > 0 && (
                <Text variant="caption" numberOfLines={maxLineCount}>
                    {taggedPlayers.map((player) => `#${player.jersey} ${formatPlayerName(player)}`).join(' · ')}
                </Text>
            )}
            <Text variant="caption" isMuted numberOfLines={1}>
                {[formatDate(media.createdAt, timeZone), media.uploaderName].filter(Boolean).join(' · ')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    lines: { flex: 1, gap: 2 },
});
