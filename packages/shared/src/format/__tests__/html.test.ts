import { html } from '../html';

test('escapes markup characters in a value', () => {
    expect(String(html`<b>${`<img src="x" alt='&'>`}</b>`)).toBe('<b>&#60;img src=&#34;x&#34; alt=&#39;&#38;&#39;&#62;</b>');
});

test('nests templates and arrays without escaping them twice', () => {
    expect(String(html`<p>${['A&B', 0].map((value) => html`<i>${value}</i>`)}</p>`)).toBe('<p><i>A&#38;B</i><i>0</i></p>');
});

test('omits false, null and undefined', () => {
    expect(String(html`<p>${false}${null}${undefined}</p>`)).toBe('<p></p>');
});
