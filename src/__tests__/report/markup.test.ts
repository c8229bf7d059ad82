import { markup } from '../../report/markup';

describe('markup', () => {
  it('escapes text', () => {
    expect(markup`<td>${'<b>wine</b> & "co"'}</td>`.source).toBe(
      '<td>&lt;b&gt;wine&lt;/b&gt; &amp; &quot;co&quot;</td>',
    );
  });

  it('escapes both kinds of quote in an attribute', () => {
    expect(markup`<p title="${`"'`}">`.source).toBe('<p title="&quot;&#39;">');
  });

  it('escapes nested markup once', () => {
    expect(markup`<p>${markup`<b>${'a & b'}</b>`}</p>`.source).toBe('<p><b>a &amp; b</b></p>');
  });

  it('concatenates and escapes the items of an array', () => {
    expect(markup`${['<', [markup`<br>`, '>']]}`.source).toBe('&lt;<br>&gt;');
  });

  it.each([null, false])('renders nothing for %s', (content) => {
    expect(markup`<p>${content}</p>`.source).toBe('<p></p>');
  });

  it('renders the number 0', () => {
    expect(markup`<td>${0}</td>`.source).toBe('<td>0</td>');
  });
});
