import { MAXIMUM_CAPTION_LENGTH } from '@homestand/shared/schemas/media';
import { spacing } from '@homestand/shared/theme/tokens';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { RowCard } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';
import { FormSwitchField } from '../forms/FormSwitchField';
import { FormTextField } from '../forms/FormTextField';
import { formatPlayerLabel } from '../live/playerLabels';
import { AlbumField } from './AlbumField';

function PlayerTagsField(): ReactNode {
    const [{ value: playerIds }, { error, initialValue }, { setValue }] = useField<string[]>('playerIds');
    const players = usePlayers().data?.filter(({ id, archived }) => !archived || initialValue?.includes(id)) ?? [];
    if (players.length === 0) return null;
    return (
        <FieldFrame label="Tag players" hint="Optional. It shows on each tagged player’s page." error={error}>
            <View role="group" aria-label="Tag players" style={styles.tags}>
                {players.map((player) => {
                    const isSelected = playerIds.includes(player.id);
                    return (
                        <Chip
                            key={player.id}
                            role="checkbox"
                            label={formatPlayerLabel(player)}
                            isSelected={isSelected}
                            onPress={() =>
                                setValue(isSelected ? playerIds.filter((id) => id !== player.id) : [...playerIds, player.id])
                            }
                        />
                    );
                })}
            </View>
        </FieldFrame>
    );
}

/** The fields of `mediaDetailsSchema`. */
export function MediaDetailsFields({ hasVideo }: { hasVideo: boolean }): ReactNode {
    return (
        <>
            <FormTextField name="caption" label="Caption" placeholder="Optional" maxLength={MAXIMUM_CAPTION_LENGTH} />
            <AlbumField />
            {hasVideo && (
                <RowCard>
                    <FormSwitchField name="isHighlight" label="Add to Highlights" hint="Plays in the team’s video feed." />
                </RowCard>
            )}
            <PlayerTagsField />
        </>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
