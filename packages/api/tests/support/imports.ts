import { readFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';

export function readImportFixture(fileName) {
    return readFileSync(path.join(__dirname, '../fixtures/imports', fileName));
}

/** `kind` is `roster` or `schedule`. `content` is a buffer, text or a list of lines. */
export function uploadPreview(team, kind, content, member = team.coach) {
    const file = Buffer.from(Array.isArray(content) ? content.join('\r\n') : content);
    return member.post(`${team.path}/imports/${kind}/preview`).attach('file', file, 'upload');
}

export async function previewRows(team, kind, content) {
    return (await uploadPreview(team, kind, content).expect(200)).body.rows;
}

export function buildCalendar(...events) {
    const lines = events.flatMap((properties, index) => ['BEGIN:VEVENT', `UID:${index}`, ...properties, 'END:VEVENT']);
    return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'];
}

/** A cell is text, a number, or `{ serial }` for a number with a date format. */
export function buildSheetXml(rows) {
    const buildCell = (cell, address) =>
        typeof cell === 'string'
            ? `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
            : `<c r="${address}" s="${cell.serial ? 1 : 0}"><v>${cell.serial ?? cell}</v></c>`;
    const buildRow = (cells, rowNumber) => cells.map((cell, index) => buildCell(cell, String.fromCharCode(65 + index) + rowNumber));
    return rows.map((cells, index) => `<row r="${index + 1}">${buildRow(cells, index + 1).join('')}</row>`).join('');
}

export function buildWorkbook(...sheetXmls) {
    const relationshipType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    const sheets = sheetXmls.map((_, index) => `<sheet name="Sheet${index}" sheetId="${index + 1}" r:id="s${index}"/>`);
    const relationships = [
        ...sheetXmls.map(
            (_, index) => `<Relationship Id="s${index}" Type="${relationshipType}/worksheet" Target="sheet${index}.xml"/>`
        ),
        `<Relationship Id="styles" Type="${relationshipType}/styles" Target="styles.xml"/>`,
    ];
    const parts = [
        ['xl/workbook.xml', `<workbook xmlns:r="${relationshipType}"><sheets>${sheets.join('')}</sheets></workbook>`],
        ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
        ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>'],
        ...sheetXmls.map((xml, index) => [`xl/sheet${index}.xml`, `<worksheet><sheetData>${xml}</sheetData></worksheet>`]),
    ];
    return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, Buffer.from(xml)]))));
}
