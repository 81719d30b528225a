import styled from '@emotion/styled';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { buildPlayByPlay, type PlayByPlayItem } from '@homestand/shared/scoring/playByPlay';
import { darkColors, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiBaseball, mdiClipboardTextOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { displayText, overlineText } from '../styles/theme';
import { MutedText } from './controls';
import { Icon } from './Icon';
import { StatusPanel } from './StatusPanel';

interface PlayListProps {
    log: GameLog;
    renderAccessory: (item: PlayByPlayItem) => ReactNode;
}

/** Newest play first. */
export function PlayList({ log, renderAccessory }: PlayListProps): ReactNode {
    const halves = buildPlayByPlay(log).reverse();
    if (halves.length === 0)
        return <StatusPanel iconPath={mdiBaseball} title="No plays yet" message="Plays appear here from the first pitch." />;
    return halves.map(({ title, items }) => (
        <Half key={title}>
            <h2>{title}</h2>
            <ol>
                {[...items].reverse().map((item) => (
                    <li key={item.id}>
                        <Badge aria-hidden data-emphasized={item.isEmphasized}>
                            {item.badge ?? <Icon path={item.type === 'note' ? mdiClipboardTextOutline : mdiBaseball} size={16} />}
                        </Badge>
                        <div>
                            <p>
                                {item.isEmphasized ? <strong>{item.headline}</strong> : item.headline}
                                {item.rest}
                            </p>
                            <MutedText>{item.detail}</MutedText>
                        </div>
                        {renderAccessory(item)}
                    </li>
                ))}
            </ol>
        </Half>
    ));
}

const Half = styled.section({
    '& > h2': overlineText,
    ol: { padding: 0, listStyle: 'none' },
    li: { display: 'flex', alignItems: 'flex-start', gap: spacing.md, padding: '10px 0' },
    'li + li': { borderTop: `1px solid ${darkColors.border}` },
    'li > div:first-of-type': { flex: 1, minWidth: 0, overflowWrap: 'anywhere' },
});

const Badge = styled.span({
    ...displayText,
    flexShrink: 0,
    display: 'grid',
    placeItems: 'center',
    width: '2.375rem',
    height: '1.5rem',
    borderRadius: radius.pill,
    background: darkColors.neutralBackground,
    '&[data-emphasized=true]': { background: palette.amber, color: palette.navy },
});
