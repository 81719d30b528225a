import type { ResultEntry } from '@homestand/shared/schemas/playEvent';
import { palette, radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Card } from '../../common/Card';
import { ChipGroup } from '../../common/Chip';
import { BASE_POINTS, FENCE_DISTANCE, FIELD_SIZE, FieldDiagram } from '../../common/FieldDiagram';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import type { EntryFieldsProps } from './ResultFields';

const DIAGRAM_WIDTH = 280;
const SCALE = DIAGRAM_WIDTH / FIELD_SIZE.width;
const HOME_PLATE = { x: BASE_POINTS[0].x * SCALE, y: BASE_POINTS[0].y * SCALE };
const SCALED_FENCE_DISTANCE = FENCE_DISTANCE * SCALE;
const MARKER_SIZE = 16;

/** The same choice for those who cannot tap the diagram. */
const ZONE_OPTIONS = [
    { value: undefined, label: 'Not sure' },
    { value: { x: -0.4, y: 0.7 }, label: 'Left' },
    { value: { x: 0, y: 0.82 }, label: 'Center' },
    { value: { x: 0.4, y: 0.7 }, label: 'Right' },
];

function convertToFenceUnits(offset: number): number {
    return Math.round((offset / SCALED_FENCE_DISTANCE) * 100) / 100;
}

export function HitLocationField({ entry, onChange }: EntryFieldsProps<ResultEntry>): ReactNode {
    const { hitLocation } = entry;

    function setMarkerPosition({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
        // A touch that is released outside the diagram would give coordinates that the schema refuses.
        if (locationX < 0 || locationX > DIAGRAM_WIDTH || locationY < 0 || locationY > FIELD_SIZE.height * SCALE) return;
        const x = convertToFenceUnits(locationX - HOME_PLATE.x);
        const y = convertToFenceUnits(HOME_PLATE.y - locationY);
        onChange({ ...entry, hitLocation: { x, y } });
    }

    return (
        <>
            <SectionHeader title="Hit location (optional)" />
            <Card style={styles.card}>
                <Text variant="caption" isMuted>
                    Tap where the ball went.
                </Text>
                <View>
                    <FieldDiagram width={DIAGRAM_WIDTH} />
                    {hitLocation && (
                        <View
                            style={[
                                styles.marker,
                                {
                                    left: HOME_PLATE.x + hitLocation.x * SCALED_FENCE_DISTANCE,
                                    top: HOME_PLATE.y - hitLocation.y * SCALED_FENCE_DISTANCE,
                                },
                            ]}
                        />
                    )}
                    <View
                        role="img"
                        aria-label="Field"
                        style={StyleSheet.absoluteFill}
                        onStartShouldSetResponder={() => true}
                        onResponderRelease={setMarkerPosition}
                    />
                </View>
                <ChipGroup
                    label="Hit location"
                    options={ZONE_OPTIONS}
                    value={hitLocation}
                    onChange={(zone) => onChange({ ...entry, hitLocation: zone })}
                />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center' },
    marker: {
        position: 'absolute',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        marginLeft: -MARKER_SIZE / 2,
        marginTop: -MARKER_SIZE / 2,
        borderRadius: radius.round,
        borderWidth: 3,
        borderColor: palette.navy,
        backgroundColor: palette.white,
    },
});
