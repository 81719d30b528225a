import { createPitchEntry } from '@homestand/shared/scoring/createEntries';
import { getFieldingSide, isAutomaticOutDue } from '@homestand/shared/scoring/gameQueries';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { spacing, TABLET_MINIMUM_WIDTH } from '@homestand/shared/theme/tokens';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { usePitchCountStatus } from '../../state/pitching/usePitchCountStatus';
import { darkTheme, lightTheme, useAppTheme } from '../../styles/theme';
import { LineScore } from '../games/LineScore';
import { LastPlayStrip } from './LastPlayStrip';
import { LiveField } from './LiveField';
import { MatchupChips } from './MatchupChips';
import { OfferBanner } from './OfferBanner';
import { PausedControls } from './PausedControls';
import { PitcherWarning } from './PitcherWarning';
import { MINIMUM_PITCH_BUTTON_HEIGHT, PitchPad, type PadPitch } from './PitchPad';
import { RecentPlays } from './RecentPlays';
import { Scoreboard } from './Scoreboard';
import { ScoringBar } from './ScoringBar';
import { PhoneLayout, TabletLayout } from './ScoringLayouts';
import { BattingOrderSheet } from './sheets/BattingOrderSheet';
import { DefenseSheet } from './sheets/DefenseSheet';
import { GameMenuSheet } from './sheets/GameMenuSheet';
import { InPlaySheet } from './sheets/InPlaySheet';
import { MorePlaysSheet } from './sheets/MorePlaysSheet';
import { PitcherSheet } from './sheets/PitcherSheet';
import { RunnerSheet } from './sheets/RunnerSheet';
import { StealSheet } from './sheets/StealSheet';
import { useSheetHost, type OpenSheet } from './sheets/useSheetHost';
import type { Scoring } from './useScoring';
import { useSunlightMode } from './useSunlightMode';

const TALL_WINDOW_HEIGHT = 760;
const TALL_PITCH_BUTTON_HEIGHT = 68;

interface LiveScoringProps extends Scoring {
    gameId: string;
}

function Controls({ gameId, log: { state }, recordEntry, openSheet }: LiveScoringProps & { openSheet: OpenSheet }): ReactNode {
    const { height } = useWindowDimensions();
    const recordPitch = useCallback(
        (pitch: PadPitch) => recordEntry((latestState) => createPitchEntry(latestState, pitch)),
        [recordEntry]
    );
    const openInPlay = useCallback(() => openSheet(InPlaySheet, {}), [openSheet]);
    const openSteal = useCallback(() => openSheet(StealSheet, {}), [openSheet]);
    const openMorePlays = useCallback(() => openSheet(MorePlaysSheet, {}), [openSheet]);
    if (state.status !== 'live' || isAutomaticOutDue(state)) {
        return (
            <PausedControls
                state={state}
                onRecord={recordEntry}
                onOpenBoxScore={() => router.dismissTo(`/game/${gameId}`)}
                onOpenOrder={() => openSheet(BattingOrderSheet, {})}
            />
        );
    }
    const { pitches, runnerReasons } = getLegalEntries(state);
    return (
        <PitchPad
            buttonHeight={height >= TALL_WINDOW_HEIGHT ? TALL_PITCH_BUTTON_HEIGHT : MINIMUM_PITCH_BUTTON_HEIGHT}
            canHitBatter={pitches.includes('hitByPitch')}
            canSteal={runnerReasons.includes('stolenBase')}
            onPitch={recordPitch}
            onInPlay={openInPlay}
            onSteal={openSteal}
            onMorePlays={openMorePlays}
        />
    );
}

export function LiveScoring(props: LiveScoringProps): ReactNode {
    const { gameId, log, recordEntry, undoLastEntry } = props;
    const { state } = log;
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const { width, height } = useWindowDimensions();
    const { isDark } = useAppTheme();
    const { isSunlightMode, setSunlightMode } = useSunlightMode();
    const { openSheet, renderSheet } = useSheetHost();
    const pitchCountStatus = usePitchCountStatus(gameId, log);
    const summary = getScoreboardSummary(state);

    const openMenu = useCallback(
        () => openSheet(GameMenuSheet, { isSunlightMode, setSunlightMode }),
        [openSheet, isSunlightMode, setSunlightMode]
    );
    const openRunner = useCallback((base: number) => openSheet(RunnerSheet, { base, canChangeLastPlay: true }), [openSheet]);
    const openPlay = (playId: string): void => router.push(`/game/${gameId}/plays/${playId}`);
    const openPitcher = (): void => openSheet(summary.pitcher ? PitcherSheet : DefenseSheet, { side: getFieldingSide(state) });

    const hasDetailPanels = Math.min(width, height) >= TABLET_MINIMUM_WIDTH;
    const Layout = width >= TABLET_MINIMUM_WIDTH ? TabletLayout : PhoneLayout;
    return (
        <>
            <ThemeProvider theme={isSunlightMode ? lightTheme : darkTheme}>
                <Layout
                    bar={<ScoringBar gameId={gameId} onOpenMenu={openMenu} />}
                    scoreboard={<Scoreboard summary={summary} isOnLightSurface={isSunlightMode} />}
                    game={
                        <>
                            {state.status === 'live' && (
                                <MatchupChips
                                    state={state}
                                    summary={summary}
                                    pitchCountStatus={pitchCountStatus}
                                    onPressBatter={() => openSheet(BattingOrderSheet, {})}
                                    onPressPitcher={openPitcher}
                                />
                            )}
                            <View style={styles.field}>
                                <PitcherWarning state={state} status={pitchCountStatus} />
                                <OfferBanner state={state} onRecord={recordEntry} />
                                <LiveField state={state} onPressRunner={openRunner} />
                            </View>
                        </>
                    }
                    lineScore={hasDetailPanels && <LineScore boxScore={computeBoxScore(state)} />}
                    recentPlays={hasDetailPanels && <RecentPlays log={log} onPressPlay={openPlay} />}
                    controls={
                        <>
                            <LastPlayStrip log={log} onAdjust={openPlay} onUndo={undoLastEntry} />
                            <Controls {...props} openSheet={openSheet} />
                        </>
                    }
                />
            </ThemeProvider>
            <ThemeProvider theme={isDark && !isSunlightMode ? darkTheme : lightTheme}>
                {renderSheet({ gameId, state, recordEntry })}
            </ThemeProvider>
        </>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, gap: spacing.xs },
});
