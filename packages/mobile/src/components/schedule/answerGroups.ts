export const ANSWER_GROUPS = [
    { answer: 'yes', label: 'Going', tone: 'success' },
    { answer: 'maybe', label: 'Maybe', tone: 'neutral' },
    { answer: 'no', label: 'Not going', tone: 'danger' },
    { answer: null, label: 'No reply', tone: 'warning' },
] as const;
