import type { ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';

export function PlayerNotFound(): ReactNode {
    return <EmptyState icon="account-question" title="Player not found" message="Go back and pick someone from the roster." />;
}
