/** Design tokens of the app and the spectator page. */

export const palette = {
    navy: '#0B1F3A',
    navySecondary: '#334e68',
    navyTertiary: '#486581',
    mutedOnNavy: '#9fb3c8',
    scoreboard: '#0A1628',
    scoreboardPanel: '#132240',
    scoreboardBorder: '#2A3A55',
    bannerEnd: '#243b53',
    chalk: '#F0EDE6',
    amber: '#F5A623',
    amberTint: '#FDE9C4',
    live: '#C62828',
    strike: '#C62828',
    ball: '#15803d',
    ballLight: '#4ade80',
    strikeLight: '#f87171',
    outLight: '#facc15',
    grass: '#2E7D4F',
    grassStripe: '#398659',
    dirt: '#C9935E',
    white: '#FFFFFF',
    black: '#000000',
    scrim: 'rgba(3, 8, 16, 0.6)',
    overlayOnNavy: 'rgba(255, 255, 255, 0.12)',
} as const;

export const lightColors = {
    background: '#F4F6F9',
    card: '#FFFFFF',
    border: '#E5E9EF',
    inputBorder: '#8592A3',
    track: '#E5E9EF',
    selectedSegment: '#FFFFFF',
    text: '#111827',
    muted: '#5B6675',
    header: '#0B1F3A',
    primary: '#0B1F3A',
    onPrimary: '#FFFFFF',
    link: '#334e68',
    activeTab: '#FDE9C4',
    successBackground: '#DCFCE7',
    successText: '#166534',
    warningBackground: '#FEF3C7',
    warningText: '#92400E',
    dangerBackground: '#FEE2E2',
    dangerText: '#B3201F',
    neutralBackground: '#E5E9EF',
    neutralText: '#243b53',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
    background: '#0A1628',
    card: '#132240',
    border: '#2A3A55',
    inputBorder: '#6B7F99',
    track: '#132240',
    selectedSegment: '#2A3A55',
    text: '#F0EDE6',
    muted: '#9fb3c8',
    header: '#132240',
    primary: '#F0EDE6',
    onPrimary: '#0B1F3A',
    link: '#F5A623',
    activeTab: '#2A3A55',
    successBackground: '#123B2A',
    successText: '#86EFAC',
    warningBackground: '#43320F',
    warningText: '#FCD34D',
    dangerBackground: '#4A1A20',
    dangerText: '#FCA5A5',
    neutralBackground: '#2A3A55',
    neutralText: '#F0EDE6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { pill: 8, control: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;
export const MINIMUM_TOUCH_SIZE = 44;
export const TABLET_MINIMUM_WIDTH = 600;
