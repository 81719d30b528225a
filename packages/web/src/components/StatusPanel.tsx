import styled from '@emotion/styled';
import { darkColors, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { displayText } from '../styles/theme';
import { MutedText } from './controls';
import { Icon } from './Icon';

interface StatusPanelProps extends PropsWithChildren {
    iconPath: string;
    title: string;
    message: string;
}

/** A centred state that fills its parent. The children are its buttons. */
export function StatusPanel({ iconPath, title, message, children }: StatusPanelProps): ReactNode {
    return (
        <Panel role="status">
            <Icon path={iconPath} size={36} />
            <Title>{title}</Title>
            <MutedText>{message}</MutedText>
            {children}
        </Panel>
    );
}

const Panel = styled.div({
    flex: 1,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    color: darkColors.muted,
    textAlign: 'center',
    overflowWrap: 'anywhere',
    p: { maxWidth: 340 },
    button: { marginTop: spacing.sm },
});

const Title = styled.h2({ ...displayText, color: darkColors.text, fontSize: '1.75rem' });
