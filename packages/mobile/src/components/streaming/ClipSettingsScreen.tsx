import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useClipPreferences, useSetClipPreference } from '../../state/streaming/useClips';
import { useTeam } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

type ClipPreference = Schemas['ClipPreference'];

const PREFERENCES_SKELETON = (
    <>
        <Skeleton height={80} />
        <SkeletonRows rowCount={2} />
    </>
);

function PreferenceSwitch({ preference }: { preference: ClipPreference }): ReactNode {
    const { mutate, isPending, variables } = useSetClipPreference(preference.playerId);
    const onError = useErrorToast();
    const isEnabled = isPending ? variables : preference.isEnabled;
    return (
        <SwitchRow
            title={formatPlayerName(preference)}
            subtitle={isEnabled ? 'Big plays become clips' : 'No new automatic clips'}
            value={isEnabled}
            onChange={(nextValue) => mutate(nextValue, { onError })}
        />
    );
}

function PreferenceList({ preferences }: { preferences: ClipPreference[] }): ReactNode {
    const { linkedPlayerIds } = useTeam();
    const linkedPlayers = preferences.filter(({ playerId }) => linkedPlayerIds.includes(playerId));
    const otherPlayers = preferences.filter((preference) => !linkedPlayers.includes(preference));
    return (
        <ScrollContent>
            <Text isMuted>
                In a streamed game, our hits and our pitcher’s strikeouts become clips for the team and anyone with the watch link.
            </Text>
            {linkedPlayers.length === 0 ? (
                <Notice
                    tone="neutral"
                    message="Each family turns clips on or off for its own player."
                    action={{ label: 'Choose your player', onPress: () => router.push('/members/my-players') }}
                />
            ) : (
                <>
                    <SectionHeader title="Your players" />
                    <RowCard>
                        {linkedPlayers.map((preference) => (
                            <PreferenceSwitch key={preference.playerId} preference={preference} />
                        ))}
                    </RowCard>
                    <Text variant="caption" isMuted>
                        Your player can still be seen in the live video and in other clips. A coach can delete earlier clips.
                    </Text>
                </>
            )}
            {otherPlayers.length > 0 && (
                <>
                    <SectionHeader title="Set by each family" />
                    <RowCard>
                        {otherPlayers.map(({ playerId, isEnabled, ...name }) => (
                            <ListRow
                                key={playerId}
                                title={formatPlayerName(name)}
                                status={
                                    <Pill label={isEnabled ? 'Clips on' : 'Clips off'} tone={isEnabled ? 'success' : 'neutral'} />
                                }
                            />
                        ))}
                    </RowCard>
                </>
            )}
        </ScrollContent>
    );
}

export function ClipSettingsScreen(): ReactNode {
    const preferencesQuery = useClipPreferences();
    return (
        <Screen title="Highlight clips" hasBackButton>
            <QueryBoundary query={preferencesQuery} skeleton={PREFERENCES_SKELETON}>
                {(preferences) => <PreferenceList preferences={preferences} />}
            </QueryBoundary>
        </Screen>
    );
}
