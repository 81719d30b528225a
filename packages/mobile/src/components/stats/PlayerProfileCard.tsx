import type { Schemas } from '@homestand/shared/api/types';
import { POSITION_NAMES } from '@homestand/shared/roster/positions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';

const BATTING_TEXTS = { L: 'Bats left', R: 'Bats right', S: 'Switch hitter' };
const THROWING_TEXTS = { L: 'Throws left', R: 'Throws right' };

/** The server sends notes and birth year only to staff. */
export function PlayerProfileCard({ player }: { player: Schemas['Player'] }): ReactNode {
    const { id, jersey, primaryPos, secondaryPos, bats, throws, birthYear, notes } = player;
    const details = [`${BATTING_TEXTS[bats]} · ${THROWING_TEXTS[throws]}`, birthYear && `Born ${birthYear}`];
    const editButton = <IconButton icon="pencil-outline" label="Edit player" onPress={() => router.push(`/player/${id}/edit`)} />;
    return (
        <RowCard>
            <ListRow
                leading={<JerseyBadge jersey={jersey} />}
                title={[primaryPos, secondaryPos].flatMap((position) => (position ? POSITION_NAMES[position] : [])).join(' · ')}
                subtitle={details.filter(Boolean).join('\n')}
                trailing={useIsStaff() && editButton}
            />
            {notes ? <ListRow icon="note-text-outline" title="Coaches’ notes" subtitle={notes} /> : null}
        </RowCard>
    );
}
