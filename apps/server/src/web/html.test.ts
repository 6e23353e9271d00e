import { html } from './html.ts';

test('a value stays text in an element and in an attribute', () => {
  const text = `"><b>&'`;

  expect(html`<a title="${text}">${text}</a>`.markup).toBe(
    '<a title="&#34;&#62;&#60;b&#62;&#38;&#39;">&#34;&#62;&#60;b&#62;&#38;&#39;</a>',
  );
});

test('nested templates are escaped once', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>&#60;</i><i>&#62;</i></p>');
});

test('false, null and undefined render nothing, and zero renders', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
