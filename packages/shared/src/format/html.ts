/** Markup that `html` inserts without escaping. */
export class SafeHtml {
    constructor(private readonly markup: string) {}

    toString(): string {
        return this.markup;
    }
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
    if (value instanceof SafeHtml) return value.toString();
    if (Array.isArray(value)) return value.map(renderValue).join('');
    if (value === false || value === null || value === undefined) return '';
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each value for element content or a quoted attribute. Arrays are concatenated. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
    return new SafeHtml(strings.map((markup, index) => markup + renderValue(values[index])).join(''));
}
