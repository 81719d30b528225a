import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGameSchedule } from '../../state/game/useGameSchedule';
import { useTeam } from '../../state/teams/TeamContext';
import { useAppTheme } from '../../styles/theme';
import { RowCard } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../forms/FieldFrame';
import { FormDateTimeField } from '../forms/FormDateTimeField';

const LISTED_GAME_COUNT = 10;
const SCOPE_LABEL = 'What can they watch?';
const SCOPE_OPTIONS = [
    { value: 'team', label: 'Every game' },
    { value: 'game', label: 'One game' },
];

/** The `gameId` field, and the `lastDay` field while `gameId` is null. */
export function WatchScopeField(): ReactNode {
    const { colors } = useAppTheme();
    const { timeZone } = useTeam();
    const [{ value: gameId }, , { setValue: setGameId }] = useField<string | null>('gameId');
    const { live = [], upcoming = [] } = useGameSchedule().data ?? {};
    const events = [...live, ...upcoming].slice(0, LISTED_GAME_COUNT).map(({ event }) => event);
    const [nextEvent] = events;
    return (
        <>
            {nextEvent && (
                <FieldFrame label={SCOPE_LABEL}>
                    <ChipGroup
                        label={SCOPE_LABEL}
                        options={SCOPE_OPTIONS}
                        columnCount={SCOPE_OPTIONS.length}
                        value={gameId ? 'game' : 'team'}
                        onChange={(scope) => setGameId(scope === 'game' ? (gameId ?? nextEvent.id) : null)}
                    />
                </FieldFrame>
            )}
            {gameId ? (
                <FieldFrame label="Game" hint="The link works until 24 hours after the game ends, even if it’s moved or runs long.">
                    <View role="radiogroup" aria-label="Game">
                        <RowCard>
                            {events.map((event) => (
                                <Touchable
                                    key={event.id}
                                    role="radio"
                                    aria-checked={event.id === gameId}
                                    onPress={() => setGameId(event.id)}
                                >
                                    <ListRow
                                        title={formatEventTitle(event)}
                                        subtitle={formatDateTime(event.start, timeZone)}
                                        trailing={
                                            event.id === gameId ? (
                                                <Icon name="radiobox-marked" color={colors.link} />
                                            ) : (
                                                <Icon name="radiobox-blank" />
                                            )
                                        }
                                    />
                                </Touchable>
                            ))}
                        </RowCard>
                    </View>
                </FieldFrame>
            ) : (
                <FormDateTimeField
                    name="lastDay"
                    mode="date"
                    label="Last day"
                    hint="Until then, the link shows the live game or the next one."
                />
            )}
        </>
    );
}
