import type { CSSObject } from '@emotion/react';
import { darkColors, palette } from '@homestand/shared/theme/tokens';

export const WIDE_WINDOW = '@media (min-width: 900px)';

export const displayText: CSSObject = { fontFamily: '"Barlow Condensed", sans-serif', fontWeight: 700, lineHeight: 1.1 };

export const overlineText: CSSObject = {
    color: darkColors.muted,
    fontSize: '0.75rem',
    fontWeight: 600,
    letterSpacing: '0.06em',
    textTransform: 'uppercase',
};

export const truncatedText: CSSObject = { minWidth: 0, overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' };

export const globalStyles: CSSObject = {
    '*': { boxSizing: 'border-box', margin: 0 },
    body: { background: darkColors.background, color: darkColors.text, font: '400 1rem/1.4 Inter, system-ui, sans-serif' },
    button: { border: 0, padding: 0, background: 'none', color: 'inherit', font: 'inherit', cursor: 'pointer' },
    'button:active': { opacity: 0.7 },
    strong: { fontWeight: 600 },
    ':focus-visible': { outline: `2px solid ${palette.amber}`, outlineOffset: 2 },
};
