import type { ReactNode } from 'react';
import { Notice } from '../common/Notice';

export function WarningList({ warnings }: { warnings: readonly string[] }): ReactNode {
    return [...new Set(warnings)].map((message) => <Notice key={message} message={message} />);
}
