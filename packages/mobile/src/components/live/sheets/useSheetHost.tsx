import type { LogEntry } from '@homestand/shared/schemas/playEvent';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';

/** Replaces the open sheet, if any. `props` are those that `Component` needs beyond `SheetProps`. */
export type OpenSheet = <Props extends SheetProps>(Component: ComponentType<Props>, props: Omit<Props, keyof SheetProps>) => void;

/** The live screen passes the current state. A correction passes an earlier one, so the same sheets insert missed plays. */
export interface SheetProps {
    gameId: string;
    state: GameState;
    /** Also closes the sheet. */
    recordEntry: (entry: LogEntry) => void;
    openSheet: OpenSheet;
    closeSheet: () => void;
}

interface SheetHost extends Pick<SheetProps, 'openSheet' | 'closeSheet'> {
    renderSheet: (target: Pick<SheetProps, 'gameId' | 'state' | 'recordEntry'>) => ReactNode;
}

export function useSheetHost(): SheetHost {
    const [sheet, setSheet] = useState<{ render: (props: SheetProps) => ReactNode } | null>(null);
    const closeSheet = useCallback(() => setSheet(null), []);
    const openSheet = useCallback(
        <Props extends SheetProps>(Component: ComponentType<Props>, ownProps: Omit<Props, keyof SheetProps>) =>
            setSheet({ render: (props) => <Component {...({ ...ownProps, ...props } as Props)} /> }),
        []
    );
    const renderSheet: SheetHost['renderSheet'] = (target) =>
        sheet?.render({
            ...target,
            openSheet,
            closeSheet,
            recordEntry(entry) {
                closeSheet();
                target.recordEntry(entry);
            },
        });
    return { openSheet, closeSheet, renderSheet };
}
