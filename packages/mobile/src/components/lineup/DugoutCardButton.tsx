import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { createDugoutCardHtml } from '@homestand/shared/lineup/dugoutCardHtml';
import { getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { useTeam } from '../../state/teams/TeamContext';
import { HeaderButton } from '../common/ScreenHeader';

export function DugoutCardButton({ editor: { event, lineup, playersById } }: { editor: LineupEditor }): ReactNode {
    const { name, timeZone } = useTeam();
    const { sharePdf } = useDeviceServices();
    const showError = useErrorToast();

    function shareCard(): void {
        const html = createDugoutCardHtml({
            title: `${name} ${formatEventTitle({ ...event, title: '' })}`,
            subtitle: [formatDateTime(event.start, timeZone), event.location?.name].filter(Boolean).join(' · '),
            players: [...playersById.values()],
            lineup,
        });
        sharePdf({ html, fileName: `lineup-${getCalendarDate(event.start, timeZone)}.pdf` }).catch(showError);
    }

    return <HeaderButton icon="printer-outline" label="Share dugout card" onPress={shareCard} />;
}
