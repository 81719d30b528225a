import styled from '@emotion/styled';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { describeScoreboard } from '@homestand/shared/scoring/describeScoreboard';
import { getBattingSide } from '@homestand/shared/scoring/gameQueries';
import { formatBatterLine } from '@homestand/shared/scoring/labels';
import { SIDES } from '@homestand/shared/scoring/playTypes';
import type { ScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import { mdiMenuDown, mdiMenuUp } from '@mdi/js';
import type { ReactNode } from 'react';
import { displayText, overlineText, truncatedText } from '../styles/theme';
import { MutedText } from './controls';
import { Icon } from './Icon';

/** A longer team name is set smaller, on up to two lines, unless the panel is wide. */
const MAXIMUM_SINGLE_LINE_LENGTH = 10;
const BASE_PATHS = ['M37 16l10 10-10 10-10-10z', 'M24 2l10 10-10 10-10-10z', 'M11 16l10 10-10 10-10-10z'];

function CountLights({ label, count, length, color }: { label: string; count: number; length: number; color: string }): ReactNode {
    return (
        <LightRow>
            <span>{label}</span>
            {Array.from({ length }, (_, index) => (
                <i key={index} style={{ background: index < count ? color : palette.navySecondary }} />
            ))}
        </LightRow>
    );
}

function Situation({ half, inning, runners, balls, strikes, outs }: ScoreboardSummary): ReactNode {
    return (
        <Board>
            <Inning>
                <Icon path={half === 'top' ? mdiMenuUp : mdiMenuDown} size={24} />
                {inning}
            </Inning>
            <svg width={48} height={38} style={{ flexShrink: 0 }}>
                {BASE_PATHS.map((path, index) => {
                    const isOccupied = runners.some(({ base }) => base === index + 1);
                    return (
                        <path
                            key={path}
                            d={path}
                            fill={isOccupied ? palette.amber : 'none'}
                            stroke={isOccupied ? palette.amber : palette.mutedOnNavy}
                        />
                    );
                })}
            </svg>
            <div>
                <CountLights label="B" count={balls} length={3} color={palette.ballLight} />
                <CountLights label="S" count={strikes} length={2} color={palette.strikeLight} />
                <CountLights label="O" count={outs} length={2} color={palette.outLight} />
            </div>
        </Board>
    );
}

function describeBatter({ status, batter }: ScoreboardSummary): string | null {
    if (status === 'suspended') return 'The game is suspended.';
    if (!batter) return null;
    const jersey = batter.jersey === null ? '' : `#${batter.jersey} `;
    return `${jersey}${formatPlayerName(batter)} batting${batter.ab > 0 ? ` · ${formatBatterLine(batter)}` : ''}`;
}

export function Scoreboard({ summary }: { summary: ScoreboardSummary }): ReactNode {
    const isFinal = summary.status === 'final';
    return (
        <ScorePanel>
            <Board role="img" aria-label={describeScoreboard(summary)}>
                <Teams>
                    {SIDES.map((side) => (
                        <Team key={side}>
                            <TeamName
                                data-long={summary.teamNames[side].length > MAXIMUM_SINGLE_LINE_LENGTH}
                                style={{ color: side === summary.ourSide ? palette.chalk : palette.mutedOnNavy }}
                            >
                                {summary.teamNames[side]}
                            </TeamName>
                            {!isFinal && side === getBattingSide(summary) && <BattingDot />}
                            <Runs>{summary.runs[side]}</Runs>
                        </Team>
                    ))}
                </Teams>
                {isFinal ? <FinalLabel>FINAL</FinalLabel> : <Situation {...summary} />}
            </Board>
            <MutedText>{describeBatter(summary)}</MutedText>
        </ScorePanel>
    );
}

/** Stands in for the scoreboard before the first pitch. */
export function Matchup({ teamName, opponent, isHome }: { teamName: string; opponent: string; isHome: boolean }): ReactNode {
    return (
        <ScorePanel>
            <TeamName as="h2">{teamName}</TeamName>
            <MutedText>{`${isHome ? 'vs' : 'at'} ${opponent}`}</MutedText>
        </ScorePanel>
    );
}

// The panel is also a narrow overlay in full screen, so its own width decides the layout.
const WIDE_PANEL = '@container (min-width: 520px)';

const ScorePanel = styled.div({
    containerType: 'inline-size',
    display: 'grid',
    gridTemplateColumns: '100%',
    gap: spacing.xs,
    padding: `${spacing.md}px ${spacing.lg}px`,
    background: palette.scoreboardPanel,
});
const Board = styled.div({ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, [WIDE_PANEL]: { gap: 32 } });
const Teams = styled.div({ flex: '1 1 6rem', minWidth: 0, [WIDE_PANEL]: { maxWidth: 'fit-content', marginRight: 'auto' } });
const Team = styled.div({ display: 'flex', alignItems: 'center', gap: 6, [WIDE_PANEL]: { minWidth: 200 } });
const TeamName = styled.span({
    ...displayText,
    ...truncatedText,
    fontSize: '1.5rem',
    textTransform: 'uppercase',
    '&[data-long=true]': {
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: 2,
        whiteSpace: 'normal',
        fontSize: '0.9375rem',
        lineHeight: 1,
        [WIDE_PANEL]: { fontSize: '1.5rem' },
    },
});
const BattingDot = styled.span({ flexShrink: 0, width: 7, height: 7, borderRadius: '50%', background: palette.amber });
const Runs = styled.span({
    ...displayText,
    marginLeft: 'auto',
    fontSize: '2.125rem',
    lineHeight: 1,
    [WIDE_PANEL]: { paddingLeft: spacing.xl },
});
const Inning = styled.span({ ...displayText, display: 'flex', alignItems: 'center', color: palette.amber, fontSize: '1.875rem' });
const FinalLabel = styled(Inning)({ paddingLeft: spacing.xl });
const LightRow = styled.div({
    ...overlineText,
    display: 'flex',
    alignItems: 'center',
    gap: spacing.xs,
    span: { width: '0.7rem' },
    i: { width: 11, height: 11, borderRadius: '50%' },
});
