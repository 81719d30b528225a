import type { Schemas } from '@homestand/shared/api/types';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../state/teams/TeamContext';
import { invalidateTeam } from '../../state/teams/teamQuery';
import { useAppTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** Covers a page whose file did not load. A retry also refetches the item, because its URL may have expired. */
export function LoadFailure({ kind, onRetry }: { kind: Schemas['Media']['kind']; onRetry: () => void }): ReactNode {
    const { colors } = useAppTheme();
    const queryClient = useQueryClient();
    const teamId = useTeam().id;

    function retryLoad(): void {
        void invalidateTeam(queryClient, teamId);
        onRetry();
    }

    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <EmptyState icon="cloud-off-outline" title={`This ${kind} didn’t load`} message="Check your signal and try again.">
                <Button label="Try again" icon="refresh" onPress={retryLoad} />
            </EmptyState>
        </View>
    );
}
