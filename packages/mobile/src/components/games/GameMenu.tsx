import type { Schemas } from '@homestand/shared/api/types';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { canBroadcast } from '@homestand/shared/roster/roles';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { renderBoxScoreHtml } from '@homestand/shared/stats/boxScoreHtml';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { usePriorBatting } from '../../state/game/usePriorBatting';
import { usePlayers } from '../../state/roster/usePlayers';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useShareWatchLink } from '../../state/watch/useShareWatchLink';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface GameMenuProps {
    event: Schemas['TeamEvent'];
    log: GameLog;
    /** The line under the PDF's title. */
    subtitle: string;
    onOpenScoring: () => void;
    onClose: () => void;
}

interface MenuItem {
    title: string;
    icon: IconName;
    isVisible: boolean;
    onPress: () => unknown;
}

export function GameMenu({ event, log, subtitle, onOpenScoring, onClose }: GameMenuProps): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const currentPlayers = usePlayers().data;
    const priorBatting = usePriorBatting(event.id);
    const { sharePdf } = useDeviceServices();
    const shareWatchLink = useShareWatchLink(event.id);
    const showError = useErrorToast();

    function shareBoxScore(): Promise<void> {
        const html = renderBoxScoreHtml({ log, currentPlayers, priorBatting, subtitle });
        return sharePdf({ html, fileName: `${team.name} ${formatEventTitle(event)}.pdf` }).catch(showError);
    }

    const items: MenuItem[] = [
        { title: 'Share watch link', icon: 'link-variant', isVisible: canBroadcast(team), onPress: shareWatchLink },
        { title: 'Share box score as PDF', icon: 'file-pdf-box', isVisible: true, onPress: shareBoxScore },
        {
            title: 'Correct a play',
            icon: 'pencil-outline',
            isVisible: isStaff,
            onPress: () => router.push(`/game/${event.id}/correct`),
        },
        { title: 'Open the scorebook', icon: 'scoreboard-outline', isVisible: isStaff, onPress: onOpenScoring },
        { title: 'Lineup', icon: 'format-list-numbered', isVisible: true, onPress: () => router.push(`/game/${event.id}/lineup`) },
        { title: 'Event details', icon: 'calendar-outline', isVisible: true, onPress: () => router.push(`/event/${event.id}`) },
    ];
    return (
        <Sheet title={formatEventTitle(event)} onClose={onClose}>
            <RowCard>
                {items
                    .filter(({ isVisible }) => isVisible)
                    .map(({ title, icon, onPress }) => (
                        <ListRow
                            key={title}
                            title={title}
                            icon={icon}
                            onPress={() => {
                                onClose();
                                onPress();
                            }}
                        />
                    ))}
            </RowCard>
        </Sheet>
    );
}
