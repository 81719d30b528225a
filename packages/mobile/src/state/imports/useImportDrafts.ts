import { useState } from 'react';

interface PreviewRow {
    rowNumber: number;
    warnings: string[];
    isDuplicate: boolean;
}

/** A previewed row with the coach's edits. `values` holds form values. */
export interface Draft<Values> extends PreviewRow {
    id: string;
    values: Values;
    isIncluded: boolean;
}

export interface ImportDrafts<Values> {
    drafts: Draft<Values>[];
    includedDrafts: Draft<Values>[];
    hasEdits: boolean;
    updateDrafts(getChanges: (draft: Draft<Values>) => Partial<Draft<Values>> | false): void;
}

/** Rows that the team already has start as skipped. */
export function useImportDrafts<Row extends PreviewRow, Values>(
    rows: Row[],
    createValues: (row: Row) => Values
): ImportDrafts<Values> {
    const [hasEdits, setHasEdits] = useState(false);
    const [drafts, setDrafts] = useState(() =>
        rows.map((row, index): Draft<Values> => {
            const { rowNumber, warnings, isDuplicate } = row;
            return { id: String(index), rowNumber, warnings, isDuplicate, values: createValues(row), isIncluded: !isDuplicate };
        })
    );
    return {
        drafts,
        includedDrafts: drafts.filter(({ isIncluded }) => isIncluded),
        hasEdits,
        updateDrafts(getChanges) {
            setHasEdits(true);
            setDrafts(drafts.map((draft) => ({ ...draft, ...getChanges(draft) })));
        },
    };
}
