import type { StatColumn } from '@homestand/shared/stats/statColumns';
import type { ReactNode } from 'react';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface StatExplanationSheetProps {
    column: Pick<StatColumn<unknown>, 'label' | 'name' | 'explanation'>;
    onClose: () => void;
}

export function StatExplanationSheet({ column, onClose }: StatExplanationSheetProps): ReactNode {
    return (
        <Sheet title={`${column.name} (${column.label})`} onClose={onClose}>
            <Text>{column.explanation}</Text>
        </Sheet>
    );
}
