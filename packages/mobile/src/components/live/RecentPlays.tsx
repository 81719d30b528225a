import { describePlay } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { formatHalfInning } from '@homestand/shared/scoring/labels';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const SCANNED_PLAY_COUNT = 60;
const SHOWN_PLAY_COUNT = 12;

/** Reads only the end of the log, so a late pitch costs no more than an early one. */
export function RecentPlays({
    log: { plays, state },
    onPressPlay,
}: {
    log: GameLog;
    onPressPlay: (playId: string) => void;
}): ReactNode {
    const recentPlays = plays
        .slice(-SCANNED_PLAY_COUNT)
        .filter(({ entry }) => entry.kind !== 'pitch' && entry.kind !== 'start')
        .slice(-SHOWN_PLAY_COUNT)
        .reverse();
    return (
        <ScrollView style={styles.list} contentContainerStyle={styles.content}>
            {recentPlays.length > 0 && (
                <>
                    <SectionHeader title="Recent plays" />
                    <RowCard>
                        {recentPlays.map((play) => (
                            <ListRow
                                key={play.id}
                                title={describePlay(state, play)}
                                subtitle={formatHalfInning(play)}
                                onPress={() => onPressPlay(play.id)}
                            />
                        ))}
                    </RowCard>
                </>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: { gap: spacing.md },
});
