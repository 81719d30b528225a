import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { Participant } from '@homestand/shared/schemas/playEvent';
import type { ReactNode } from 'react';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';

interface PlayerOptionProps {
    player: Participant;
    subtitle?: string;
    status?: ReactNode;
    onPress?: () => void;
}

export function PlayerOption({ player, ...rowProps }: PlayerOptionProps): ReactNode {
    return <ListRow title={formatPlayerName(player)} leading={<JerseyBadge jersey={player.jersey ?? '–'} />} {...rowProps} />;
}
