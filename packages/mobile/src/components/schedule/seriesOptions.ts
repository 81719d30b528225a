import type { Schemas } from '@homestand/shared/api/types';
import type { Option } from '../common/Chip';

export const SERIES_SCOPE_OPTIONS: Option<Schemas['SeriesScope']>[] = [
    { value: 'single', label: 'This date only' },
    { value: 'following', label: 'This and all following' },
];
