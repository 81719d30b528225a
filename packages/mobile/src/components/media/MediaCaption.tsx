import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeam } from '../../state/teams/TeamContext';
import { Text } from '../common/Text';
import { formatPlayerLabel } from '../live/playerLabels';

/** The caption shares the screen with the picture. */
const CAPTION_FONT_SCALE = 1.5;

/** Non-breaking spaces keep each tag on one line. */
function formatTag(player: Schemas['Player']): string {
    return formatPlayerLabel(player).replaceAll(' ', '\u00a0');
}

export function MediaCaption({ media, isTruncated }: { media: Schemas['Media']; isTruncated?: boolean }): ReactNode {
    const { timeZone } = useTeam();
    const taggedPlayers = usePlayers().data?.filter(({ id }) => media.playerIds.includes(id)) ?? [];
    const detailProps = {
        variant: 'caption',
        numberOfLines: isTruncated ? 1 : undefined,
        maxFontSizeMultiplier: CAPTION_FONT_SCALE,
    } as const;
    return (
        <View style={styles.lines}>
            {media.caption ? (
                <Text variant="bodyStrong" numberOfLines={isTruncated ? 2 : undefined} maxFontSizeMultiplier={CAPTION_FONT_SCALE}>
                    {media.caption}
                </Text>
            ) : null}
            {taggedPlayers.length > 0 && <Text {...detailProps}>{taggedPlayers.map(formatTag).join(' · ')}</Text>}
            <Text {...detailProps} isMuted>
                {[formatDate(media.createdAt, timeZone), media.uploaderName].filter(Boolean).join(' · ')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    lines: { gap: 2 },
});
