import type { Schemas } from '@homestand/shared/api/types';
import { POSITION_NAMES } from '@homestand/shared/roster/positions';
import type { ReactNode } from 'react';
import { RowCard } from '../common/Card';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';

const BATTING_TEXTS = { L: 'Bats left', R: 'Bats right', S: 'Switch hitter' };
const THROWING_TEXTS = { L: 'Throws left', R: 'Throws right' };

/** The server sends notes and birth year only to staff. */
export function PlayerProfileCard({ player }: { player: Schemas['Player'] }): ReactNode {
    const { jersey, primaryPos, secondaryPos, bats, throws, birthYear, notes } = player;
    const details = [`${BATTING_TEXTS[bats]} · ${THROWING_TEXTS[throws]}`, birthYear && `Born ${birthYear}`];

    return (
        <RowCard>
            <ListRow
                leading={<JerseyBadge jersey={jersey} />}
                title={[primaryPos, secondaryPos].flatMap((position) => (position ? POSITION_NAMES[position] : [])).join(' · ')}
                subtitle={details.filter(Boolean).join('\n')}
            />
            {notes ? <ListRow icon="note-text-outline" title="Coaches’ notes" subtitle={notes} /> : null}
        </RowCard>
    );
}
