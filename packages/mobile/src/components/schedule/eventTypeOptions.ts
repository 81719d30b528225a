import { EVENT_TYPE_NAMES, EVENT_TYPES } from '@homestand/shared/format/eventTitle';

export const EVENT_TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_NAMES[value] }));
