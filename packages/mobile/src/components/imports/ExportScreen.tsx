import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useErrorToast } from '../../hooks/useToast';
import { useExport, type ExportFileName } from '../../state/imports/useExport';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { ALL_SEASONS, SeasonFilter } from '../stats/SeasonFilter';

interface ExportOption {
    fileName: ExportFileName;
    icon: IconName;
    title: string;
    subtitle: string;
}

const SPREADSHEETS: ExportOption[] = [
    {
        fileName: 'stats.csv',
        icon: 'chart-box-outline',
        title: 'Season stats',
        subtitle: 'Batting, pitching and fielding by player',
    },
    { fileName: 'schedule.csv', icon: 'calendar-month-outline', title: 'Schedule', subtitle: 'Games, practices and other events' },
    { fileName: 'roster.csv', icon: 'account-group-outline', title: 'Roster', subtitle: 'Current players and their details' },
];
const WHOLE_TEAM: ExportOption = {
    fileName: 'team.json',
    icon: 'archive-arrow-down-outline',
    title: 'Whole team',
    subtitle: 'Every season, player, event and play, as a JSON file. No photos or videos.',
};

export function ExportScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const [season, setSeason] = useState(team.seasonId);
    const { mutate, isPending, variables } = useExport(season === ALL_SEASONS ? undefined : season);
    const showError = useErrorToast();

    function renderOption({ fileName, ...rowProps }: ExportOption): ReactNode {
        const isExporting = isPending && variables === fileName;
        return (
            <ListRow
                key={fileName}
                {...rowProps}
                trailing={isExporting ? <ActivityIndicator size={22} aria-label="Exporting" /> : <Icon name="export-variant" />}
                onPress={() => !isPending && mutate(fileName, { onError: showError })}
            />
        );
    }

    if (!isStaff) return <StaffOnlyScreen title="Export" />;
    return (
        <Screen
            title="Export"
            subtitle={team.name}
            hasBackButton
            headerRight={<SeasonFilter value={season} onChange={setSeason} />}
        >
            <ScrollContent isRefreshable={false}>
                <SectionHeader title="For Excel, Numbers or Sheets" />
                <RowCard>{SPREADSHEETS.map(renderOption)}</RowCard>
                <SectionHeader title="For your records" />
                <RowCard>{renderOption(WHOLE_TEAM)}</RowCard>
                <Notice
                    tone="neutral"
                    icon="shield-account-outline"
                    message="The roster and whole-team files include coaches’ notes and birth years."
                />
            </ScrollContent>
        </Screen>
    );
}
