import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { buildPlayByPlay, type PlayByPlayItem } from '@homestand/shared/scoring/playByPlay';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { fonts, useAppTheme } from '../../styles/theme';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface RowOptions {
    onPressPlay?: (item: PlayByPlayItem) => void;
    /** Shown at the end of a row, for example a clip button. */
    renderAccessory?: (item: PlayByPlayItem) => ReactNode;
}

interface PlayByPlayListProps extends RowOptions {
    log: Pick<GameLog, 'plays' | 'state'>;
    isOldestFirst?: boolean;
    includesBookkeeping?: boolean;
    /** Scrolls with the list. */
    header?: ReactElement;
}

function PlayBadge({ item }: { item: PlayByPlayItem }): ReactNode {
    const { colors } = useAppTheme();
    const color = item.isEmphasized ? palette.navy : colors.neutralText;
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: item.isEmphasized ? palette.amber : colors.neutralBackground }]}>
            {item.badge ? (
                <Text color={color} maxFontSizeMultiplier={1} style={styles.badgeText}>
                    {item.badge}
                </Text>
            ) : (
                <Icon name={item.type === 'note' ? 'clipboard-text-outline' : 'baseball'} size={18} color={color} />
            )}
        </View>
    );
}

function PlayRow({ item, onPressPlay, renderAccessory }: RowOptions & { item: PlayByPlayItem }): ReactNode {
    const content = (
        <>
            <PlayBadge item={item} />
            <View style={styles.text}>
                <Text isMuted={item.type === 'note'}>
                    {item.isEmphasized ? <Text variant="bodyStrong">{item.headline}</Text> : item.headline}
                    {item.rest}
                </Text>
                {item.detail ? (
                    <Text variant="caption" isMuted>
                        {item.detail}
                    </Text>
                ) : null}
            </View>
        </>
    );
    return (
        <View style={styles.row}>
            {onPressPlay ? (
                <Touchable style={styles.content} onPress={() => onPressPlay(item)}>
                    {content}
                    <Icon name="pencil-outline" size={18} />
                </Touchable>
            ) : (
                <View style={styles.content}>{content}</View>
            )}
            {renderAccessory?.(item)}
        </View>
    );
}

/** A virtualized list that fills its parent: one card a half-inning, with the roster's current names. */
export function PlayByPlayList({ log, isOldestFirst, includesBookkeeping, header, ...rowOptions }: PlayByPlayListProps): ReactNode {
    const currentPlayers = usePlayers().data;
    const sections = useMemo(() => {
        const halves = buildPlayByPlay(log, { currentPlayers, includesBookkeeping });
        if (isOldestFirst) return halves.map(({ title, items }) => ({ title, data: items }));
        return halves.map(({ title, items }) => ({ title, data: items.reverse() })).reverse();
    }, [log, currentPlayers, includesBookkeeping, isOldestFirst]);
    return (
        <CardList
            sections={sections}
            renderRow={(item) => <PlayRow item={item} {...rowOptions} />}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <EmptyState icon="baseball" title="No plays yet" message="Plays appear here from the first pitch." />
            }
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    text: { flex: 1 },
    badge: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
    badgeText: { fontFamily: fonts.display, fontSize: 17 },
});
