import styled from '@emotion/styled';
import { darkColors, palette, spacing } from '@homestand/shared/theme/tokens';
import { mdiEye } from '@mdi/js';
import type { PropsWithChildren, ReactNode } from 'react';
import { displayText, WIDE_WINDOW } from '../styles/theme';
import { Icon } from './Icon';

const LOGO_PATH = 'M12 2 22 11.5V22H2V11.5Z';

export function PageFrame({ viewerCount, children }: PropsWithChildren<{ viewerCount?: number }>): ReactNode {
    return (
        <Page>
            <Header>
                <Brand>
                    <Icon path={LOGO_PATH} />
                    HOMESTAND
                </Brand>
                {viewerCount ? (
                    <ViewerCount>
                        <Icon path={mdiEye} size={16} />
                        {viewerCount} watching
                    </ViewerCount>
                ) : null}
            </Header>
            <Main>{children}</Main>
        </Page>
    );
}

const Page = styled.div({
    display: 'flex',
    flexDirection: 'column',
    minHeight: '100dvh',
    maxWidth: 1440,
    margin: '0 auto',
    [WIDE_WINDOW]: { padding: `${spacing.sm}px ${spacing.xl}px` },
});
const Header = styled.header({
    display: 'flex',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: `${spacing.md}px ${spacing.lg}px`,
    [WIDE_WINDOW]: { paddingInline: 0 },
});
const Brand = styled.h1({
    ...displayText,
    display: 'flex',
    alignItems: 'center',
    gap: spacing.sm,
    fontSize: '1.375rem',
    letterSpacing: '0.04em',
    svg: { color: palette.amber },
});
const ViewerCount = styled.p({
    display: 'flex',
    alignItems: 'center',
    gap: spacing.xs,
    color: darkColors.muted,
    fontSize: '0.875rem',
});
const Main = styled.main({ flex: 1, display: 'flex', flexDirection: 'column' });
