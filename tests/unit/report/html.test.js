import { markup } from '../../../services/report/html';

test('escapes the characters that have a meaning in text and attributes', () => {
  expect(markup`<p>${`<>&"'`}</p>`.text).toBe('<p>&lt;&gt;&amp;&quot;&#39;</p>');
});

test('does not escape nested markup a second time', () => {
  expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.text).toBe('<p><b>&amp;</b></p>');
});

test('joins a list, and escapes its strings', () => {
  expect(markup`${[markup`<br>`, '<br>']}`.text).toBe('<br>&lt;br&gt;');
});

test('omits false, null and undefined, but not 0', () => {
  expect(markup`${false}${null}${undefined}${0}`.text).toBe('0');
});

test('does not take an object with a text property for markup', () => {
  expect(markup`${{ text: '<br>' }}`.text).not.toContain('<br>');
});
