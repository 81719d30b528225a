import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 60;
const MAXIMUM_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
    cursor: z.coerce.number().int().positive().optional().describe('The nextCursor of the previous page'),
    limit: z.coerce.number().int().min(1).max(MAXIMUM_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** `rows` is in descending order of `seq` and was selected with `limit + 1`: the extra row shows that another page exists. */
export function splitPage<Row extends { seq: number }>(rows: Row[], limit: number): { rows: Row[]; nextCursor: number | null } {
    return { rows: rows.slice(0, limit), nextCursor: rows.length > limit ? (rows[limit - 1]?.seq ?? null) : null };
}
