import { createSourceImportParser } from '../../dev/sourceImportParser';
import { createLogger } from '../../src/logger';
import { buildCalendar, IMPORT_TIMEOUT_MS } from '../support/imports';

const logger = createLogger('error');

function buildTask(lines) {
    return { file: Buffer.from(lines.join('\r\n')), teamName: 'Hawks', now: new Date('2027-01-10'), timeZone: 'America/Chicago' };
}

test('a file that is not parsed in time is refused', async () => {
    const parser = createSourceImportParser(logger, 1);
    await expect(parser.parseRoster(buildTask(['Name', 'Maya Reyes']))).rejects.toMatchObject({
        status: 422,
        code: 'IMPORT_TIMEOUT',
    });
});

test('a refusal keeps its details on the way from the worker thread', async () => {
    const calendar = buildCalendar(['DTSTART:20270309T173000Z', 'SUMMARY:Practice', 'RRULE:FREQ=WEEKLY']);
    await expect(createSourceImportParser(logger, IMPORT_TIMEOUT_MS).parseSchedule(buildTask(calendar))).rejects.toMatchObject({
        code: 'IMPORT_ENDLESS_EVENT',
        details: { rowNumber: 1, title: 'Practice' },
    });
});
