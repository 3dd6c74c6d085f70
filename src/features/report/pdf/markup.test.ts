import { markup } from './markup';

test('an interpolated string is escaped in text and in attributes', () => {
  const text = `<b a="1" b='2'>&`;
  const escaped = '&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;';

  expect(markup`<p title="${text}">${text}</p>`.html).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('nested markup and lists are escaped once', () => {
  expect(markup`<ul>${['<', '>'].map((text) => markup`<li>${text}</li>`)}</ul>`.html).toBe(
    '<ul><li>&lt;</li><li>&gt;</li></ul>',
  );
});

test('absent values render nothing, and the text "0" is kept', () => {
  expect(markup`${null}${undefined}${false}${'0'}`.html).toBe('0');
});
