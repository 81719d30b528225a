import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { getFieldPositions } from '@homestand/shared/lineup/positionGroups';
import { POSITION_NAMES, type Defense, type FieldPosition } from '@homestand/shared/roster/positions';
import { lightColors, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIELD_SIZE, FieldDiagram } from '../common/FieldDiagram';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAXIMUM_FIELD_WIDTH = 460;
const SLOT_WIDTH = 86;
const BADGE_SIZE = 38;

type SlotPoints = Record<FieldPosition, [x: number, y: number]>;

/** The centers of the badges, in the diagram's coordinates. */
const TEN_FIELDER_POINTS: SlotPoints = {
    P: [170, 180],
    C: [170, 250],
    '1B': [264, 178],
    '2B': [218, 112],
    '3B': [76, 178],
    SS: [122, 112],
    LF: [46, 78],
    CF: [124, 32],
    RF: [294, 78],
    SF: [216, 32],
};
const NINE_FIELDER_POINTS: SlotPoints = { ...TEN_FIELDER_POINTS, LF: [64, 58], CF: [170, 28], RF: [276, 58] };

interface DefenseDiamondProps {
    defense: Defense;
    fielderCount: number;
    playersById: ReadonlyMap<string, Schemas['Player']>;
    /** Without it, the diamond is read-only. */
    onPressSlot?: (position: FieldPosition) => void;
}

function SlotContent({
    position,
    player,
    canEdit,
}: {
    position: FieldPosition;
    player?: Schemas['Player'];
    canEdit: boolean;
}): ReactNode {
    return (
        <>
            {player ? (
                <View style={[styles.badge, styles.filledBadge]}>
                    <Text variant="heading" color={palette.white} maxFontSizeMultiplier={1.1}>
                        {player.jersey}
                    </Text>
                </View>
            ) : (
                <View style={[styles.badge, styles.emptyBadge]}>
                    <Icon name={canEdit ? 'plus' : 'minus'} size={18} color={lightColors.warningText} />
                </View>
            )}
            <Text variant="badge" color={palette.navy} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
                {player ? `${position} ${player.firstName}` : position}
            </Text>
        </>
    );
}

export function DefenseDiamond({ defense, fielderCount, playersById, onPressSlot }: DefenseDiamondProps): ReactNode {
    const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAXIMUM_FIELD_WIDTH);
    const scale = width / FIELD_SIZE.width;
    const points = fielderCount === 10 ? TEN_FIELDER_POINTS : NINE_FIELDER_POINTS;
    return (
        <View style={styles.field}>
            <FieldDiagram width={width} />
            {getFieldPositions(fielderCount).map((position) => {
                const player = playersById.get(defense[position] ?? '');
                const [x, y] = points[position];
                const slotProps = {
                    'aria-label': `${POSITION_NAMES[position]}: ${player ? formatPlayerName(player) : 'empty'}`,
                    style: [styles.slot, { left: x * scale - SLOT_WIDTH / 2, top: y * scale - BADGE_SIZE / 2 }],
                    children: <SlotContent position={position} player={player} canEdit={Boolean(onPressSlot)} />,
                };
                if (!onPressSlot) return <View key={position} accessible role="img" {...slotProps} />;
                return <Touchable key={position} {...slotProps} onPress={() => onPressSlot(position)} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { alignSelf: 'center', paddingBottom: spacing.sm },
    slot: { position: 'absolute', width: SLOT_WIDTH, alignItems: 'center' },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
    },
    filledBadge: { backgroundColor: palette.navy, borderColor: palette.white },
    emptyBadge: { backgroundColor: lightColors.warningBackground, borderColor: lightColors.warningText, borderStyle: 'dashed' },
    label: {
        maxWidth: SLOT_WIDTH,
        marginTop: -2,
        paddingHorizontal: 5,
        overflow: 'hidden',
        borderRadius: 6,
        backgroundColor: palette.white,
    },
});
