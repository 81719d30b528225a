import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { ReactNode } from 'react';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';

interface PlayerRowProps {
    player: Schemas['Player'];
    /** Defaults to positions, bats and throws. */
    subtitle?: string;
    status?: ReactNode;
    trailing?: ReactNode;
    onPress?: () => void;
}

function formatPlayerDetails({ primaryPos, secondaryPos, bats, throws }: Schemas['Player']): string {
    return [primaryPos, secondaryPos, `B/T ${bats}/${throws}`].filter(Boolean).join(' · ');
}

export function PlayerRow({ player, subtitle = formatPlayerDetails(player), ...rowProps }: PlayerRowProps): ReactNode {
    return (
        <ListRow
            {...rowProps}
            leading={<JerseyBadge jersey={player.jersey} />}
            title={formatPlayerName(player)}
            subtitle={subtitle}
        />
    );
}
