import { SIDES, type Side } from '@homestand/shared/scoring/playTypes';
import type { BoxScore } from '@homestand/shared/stats/boxScore';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAXIMUM_CONTENT_WIDTH, useAppTheme } from '../../styles/theme';
import { HeaderButton, navigateBack } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { TeamName } from '../live/TeamName';

export function FinalScore({ boxScore, note }: { boxScore: BoxScore; note: string | null }): ReactNode {
    const getColor = (side: Side): string => (side === boxScore.ourSide ? palette.chalk : palette.mutedOnNavy);
    const label = `${SIDES.map((side) => `${boxScore[side].name} ${boxScore[side].runs}`).join(', ')}. Final.`;
    return (
        <>
            <View accessible role="img" aria-label={label} style={styles.finalScore}>
                {SIDES.map((side) => (
                    <View key={side} style={[styles.team, side === 'away' && styles.mirrored]}>
                        <Text variant="score" color={getColor(side)} allowFontScaling={false}>
                            {boxScore[side].runs}
                        </Text>
                        <TeamName
                            name={boxScore[side].name}
                            color={getColor(side)}
                            textAlign={side === 'away' ? 'right' : 'left'}
                        />
                    </View>
                ))}
            </View>
            {note && (
                <Text variant="label" color={palette.amber} maxFontSizeMultiplier={1.3} style={styles.note}>
                    {note}
                </Text>
            )}
        </>
    );
}

interface GameHeaderProps extends PropsWithChildren {
    caption: string;
    onOpenMenu: () => void;
}

/** The navy top of the game screen. The children are the score. */
export function GameHeader({ caption, onOpenMenu, children }: GameHeaderProps): ReactNode {
    const { colors } = useAppTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View style={{ backgroundColor: colors.header, paddingTop: top + spacing.xs, paddingLeft: left, paddingRight: right }}>
            <View style={styles.bar}>
                <HeaderButton icon="arrow-left" label="Back" onPress={navigateBack} />
                <Text
                    variant="caption"
                    role="heading"
                    color={palette.mutedOnNavy}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.caption}
                >
                    {caption}
                </Text>
                <HeaderButton icon="dots-vertical" label="Share and more" onPress={onOpenMenu} />
            </View>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
    caption: { flex: 1, textAlign: 'center' },
    content: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
    },
    finalScore: { flexDirection: 'row', gap: spacing.lg },
    team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    note: { textAlign: 'center' },
    mirrored: { flexDirection: 'row-reverse' },
});
