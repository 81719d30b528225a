import styled from '@emotion/styled';
import { darkColors, MINIMUM_TOUCH_SIZE, palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';

export const AccentButton = styled.button({
    minHeight: MINIMUM_TOUCH_SIZE,
    padding: `0 ${spacing.xl}px`,
    borderRadius: radius.button,
    background: palette.amber,
    color: palette.navy,
    fontWeight: 600,
});

export const MutedText = styled.p({ color: darkColors.muted, fontSize: '0.875rem' });

interface TabListProps<Name> {
    names: readonly Name[];
    selectedName: Name;
    onSelect: (name: Name) => void;
}

export function TabList<Name extends string>({ names, selectedName, onSelect }: TabListProps<Name>): ReactNode {
    return (
        <Track role="tablist">
            {names.map((name) => (
                <Tab key={name} role="tab" aria-selected={name === selectedName} onClick={() => onSelect(name)}>
                    {name}
                </Tab>
            ))}
        </Track>
    );
}

const Track = styled.div({ display: 'flex', borderRadius: radius.control, background: darkColors.track });

const Tab = styled.button({
    flex: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    border: '3px solid transparent',
    borderRadius: radius.control,
    backgroundClip: 'padding-box',
    color: darkColors.muted,
    fontSize: '0.875rem',
    fontWeight: 600,
    '&[aria-selected=true]': { backgroundColor: darkColors.selectedSegment, color: darkColors.text },
});
