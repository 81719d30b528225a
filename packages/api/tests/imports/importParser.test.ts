import { createSourceImportParser } from '../../dev/sourceImportParser';
import { createLogger } from '../../src/logger';
import { buildCalendar } from '../support/imports';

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

test('a queued file is parsed after the files in both threads time out', async () => {
    const timeoutControllers = [new AbortController(), new AbortController()];
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
    for (const { signal } of timeoutControllers) timeoutSpy.mockReturnValueOnce(signal);
    const parser = createSourceImportParser(logger);
    const outcomes = Promise.allSettled([1, 2, 3].map(() => parser.parseRoster(buildTask(['Name', 'Maya Reyes']))));
    for (const controller of timeoutControllers) controller.abort();
    expect(await outcomes).toMatchObject([
        { reason: { code: 'IMPORT_TIMEOUT' } },
        { reason: { code: 'IMPORT_TIMEOUT' } },
        { value: { rows: [{ firstName: 'Maya' }] } },
    ]);
});

test('a refusal keeps its details on the way from the worker thread', async () => {
    const calendar = buildCalendar(['DTSTART:20270309T173000Z', 'SUMMARY:Practice', 'RRULE:FREQ=WEEKLY']);
    await expect(createSourceImportParser(logger).parseSchedule(buildTask(calendar))).rejects.toMatchObject({
        code: 'IMPORT_ENDLESS_EVENT',
        details: { rowNumber: 1, title: 'Practice' },
    });
});
