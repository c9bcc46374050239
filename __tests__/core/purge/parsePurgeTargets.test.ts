import { createPurgeParser, parsePurgeTargets } from '../../../src/core/purge/parsePurgeTargets';
import { getMaxTargetCount } from '../../../src/core/purge/purgeRequest';

const A = 'https://example.com/a';
const B = 'https://example.com/b';

const parseText = (inputText, options = {}) =>
  parsePurgeTargets({ mode: 'files', zoneName: 'example.com', inputText, ...options });
const getCodes = (inputText, options?) =>
  parseText(inputText, options).diagnostics.map(({ code }) => code);
const createPaths = count => Array.from({ length: count }, (_, index) => `/${index}`).join('\n');

describe('URLs', () => {
  test.each([
    ['LF', `${A}\n${B}`],
    ['CRLF and blank lines', `\r\n${A}\r\n\r\n${B}\r\n`],
    ['CR', `${A}\r${B}`],
    ['a Unicode line separator', `${A}\u2028${B}`],
    ['a space', `${A} ${B}`],
    ['a no-break space', `${A}\u00A0${B}`],
    ['tabs', `\t${A}\t${B}\t`],
    ['a comma', `${A},${B}`],
    ['a semicolon', `${A};${B};`],
    ['a pipe', `${A}|${B}`],
    ['a full-width comma', `${A}，${B}`],
    ['trailing commas', `${A},\n${B},,`],
    ['paths', '/a,/b'],
    ['dot paths', './a ./b'],
    ['missing schemes', 'example.com/a,example.com/b'],
    ['scheme-relative URLs', '//example.com/a\n//example.com/b'],
    ['bullets', `- ${A}\n•${B}`],
    ['numbers', `1. ${A}\n2)${B}`],
    ['a quoted task list', `> - [x] /a\n> * [ ] /b`],
    ['smart quotes', `“${A}”, ‘${B}’`],
    ['brackets', `(${A})\n<${B}>`],
    ['a code block', '```\n`/a`\n/b\n```'],
    ['bold text', `**${A}** *${B}*`],
    ['Markdown links', `[One](${A}), ![${A}](${B} "Two")`],
    ['a Markdown table', `| ${A} |\n|---|\n| ${B} |`],
    ['Slack links', `<${A}|example.com/a> <${B}|Page two>`],
    ['a JSON array', JSON.stringify([A, B])],
    ['an indented JSON array', JSON.stringify([A, B], null, 2)],
    ['escaped JSON', '["https:\\/\\/example.com\\/a","\\/\\u0062"]'],
    ['terminal colours', `\u001B[1;32m${A}\u001B[0m\n\u001B[2m/\u001B[22mb\u001B[K`],
    ['CSS URLs', `url(/a) url(${B});`],
    ['a Python list', `['${A}', '${B}']`],
    ['an unquoted array', `[${A},${B}]`],
    ['a multi-line spreadsheet cell', `"${A}\n${B}"`],
    ['invisible characters', `\uFEFF${A}\u200B\n\u202Ahttps://exam\u00ADple.com/b\u202C`],
    ['letter case in the host', 'HTTPS://Example.COM/a\nEXAMPLE.com/b'],
    ['trailing dots and default ports', 'https://example.com./a example.com:443/b'],
    ['fragments and duplicates', `${A}#top\n/a\n/b#`],
  ])('reads a list with %s like a clean one', (_name, inputText) => {
    expect(parseText(inputText)).toEqual({ targets: [A, B], diagnostics: [] });
  });

  test.each([
    ['a chat message', `Can you purge ${A}, and (${B})?`],
    ['a title', `Please purge:\n${A}\n${B}`],
    ['a deploy log', '12:00:01 Uploaded /a (1.2 kB)\n2026/01/08 GET path="/b" HTTP/1.1 200'],
    ['a CSV header', `URL,Status\n${A},200\n${B},Moved`],
    ['a semicolon CSV', `Home;${A};200\nShop;${B};404`],
    ['TSV cells', `${A}\t200\n${B}\ttext/html`],
    ['a request body', `{"files":["${A}","${B}"]}`],
    ['HTML', `<loc>${A}</loc> <a href="${B}">Two</a>`],
    ['HTML with closing tags', `<img src="${A}" /><script src="/b"></script>`],
    ['a sitemap', `<url><loc>${A}</loc><lastmod>2026-01-08</lastmod></url><loc>${B}</loc>`],
    ['an email address', `ops@example.com wrote ${A} ${B}`],
  ])('finds the URLs beside %s, and reports the rest', (_name, inputText) => {
    expect(parseText(inputText).targets).toEqual([A, B]);
    expect(new Set(getCodes(inputText))).toEqual(new Set(['ignoredText']));
  });

  test.each([
    'http://example.com/Case/Sensitive/',
    'https://example.com:8443/a',
    'https://example.com//a',
    'https://example.com/logo@2x.png',
    'https://example.com/a,b',
    'https://example.com/cdn-cgi/image/width=80,quality=75/a.png',
    'https://example.com/map/@52.52,13.40,15z',
    'https://example.com/cart.html;session=1',
    'https://example.com/wiki/Cache_(computing)',
    "https://example.com/what's-new",
    'https://example.com/_next/[slug]/page.js',
    'https://example.com/?ids[]=1,2&range=[1;5]',
    'https://example.com/css?family=Inter|Lora',
    'https://example.com/combine?files=/a.js,/b.js',
    'https://example.com/??a.js,b.js',
    'https://example.com/go?to=https://example.net/a,https://example.net/b',
    'https://example.com/proxy/https://example.net/a',
    'https://example.com/a%2Fb%2c%20c',
    'https://example.com/search?q=a*b',
    'https://example.com/font.eot?v=1',
  ])('keeps %s unchanged', url => {
    expect(parseText(url)).toEqual({ targets: [url], diagnostics: [] });
  });

  test.each([
    ['https://example.com/wiki/Example_Inc.', 'trailingPunctuation'],
    ['https://example.com/a)', 'trailingPunctuation'],
    ['https://example.com/iiif/full/300,/0/default.jpg', 'possiblyJoined'],
    ['https://example.com/pricing,200,HIT', 'possiblyJoined'],
    [A + B, 'possiblyJoined'],
  ])('keeps the ambiguous %s and warns', (url, code) => {
    expect(parseText(url)).toEqual({
      targets: [url],
      diagnostics: [{ lineNumber: 1, severity: 'warning', code }],
    });
  });

  test.each([
    ['/images/logo.png', '/images/logo.png', []],
    ['example.com', '/', []],
    ['<loc>https://example.com/a?x=1&amp;y=2</loc>', '/a?x=1&y=2', []],
    ['/a?x=1&amp;y=2', '/a?x=1&amp;y=2', []],
    ['/app.css.', '/app.css', []],
    ['/font.eot?#iefix', '/font.eot?', []],
    ['/café?q=ü', '/caf%C3%A9?q=%C3%BC', []],
    ['/ی\u200Cی', '/%DB%8C%E2%80%8C%DB%8C', []],
    ['/search?q="a"', '/search?q=%22a%22', []],
    ['[Cache](/wiki/Cache_(computing))', '/wiki/Cache_(computing)', []],
    ['/cafe\u0301', '/cafe%CC%81', ['decomposedAccents']],
    ['logo.png', '/logo.png', ['assumedPath']],
    ['blog/post', '/blog/post', ['assumedPath']],
    ['/files/Annual Report.pdf', '/files/Annual%20Report.pdf', ['possiblyJoined']],
    ['https://user:secret@example.com/a', '/a', ['credentialsRemoved']],
  ])('resolves %s', (inputText, expectedPath, expectedCodes) => {
    expect(parseText(inputText).targets).toEqual([`https://example.com${expectedPath}`]);
    expect(getCodes(inputText)).toEqual(expectedCodes);
  });

  test.each([
    ['https://example.net/feed', 'foreignHost'],
    ['https://notexample.com/', 'foreignHost'],
    ['example.com.example.net/a', 'foreignHost'],
    ['https://example.com@example.net/', 'foreignHost'],
    ['https://example.net\\@example.com/', 'foreignHost'],
    ['https://example.com/news/*', 'wildcard'],
    ['/app.css?*', 'wildcard'],
    ['*', 'wildcard'],
    ['*.example.com/a', 'wildcardHost'],
    ['s3://bucket/a.css', 'unsupportedScheme'],
    ['https//example.com/a', 'invalidAddress'],
    ['https://', 'invalidAddress'],
    ['https://example.com:99999/', 'invalidAddress'],
    ['https://192.0.2.1/a', 'invalidAddress'],
    ['C:\\site\\logo.png', 'invalidAddress'],
    ['pricing', 'ambiguousName'],
    ['archive.zip', 'ambiguousName'],
    ['"/b,"', 'ambiguousPunctuation'],
    ['build finished', 'noTarget'],
    ['not a url', 'noTarget'],
  ])('rejects %s on its line', (line, code) => {
    expect(parseText(`/a\n\n${line}`)).toEqual({
      targets: [A],
      diagnostics: [{ lineNumber: 3, severity: 'error', code }],
    });
  });

  test('does not take a comma in a title for a CSV delimiter', () => {
    expect(parseText('1,204 files changed:\n/a,b').targets).toEqual(['https://example.com/a,b']);
  });

  test('resolves a path on the default hostname', () => {
    expect(parseText('/a', { defaultHostname: 'www.example.com' }).targets).toEqual([
      'https://www.example.com/a',
    ]);
  });

  test('converts an internationalized host to Punycode', () => {
    expect(parseText('BÜCHER.example/a /b', { zoneName: 'bücher.example' }).targets).toEqual([
      'https://xn--bcher-kva.example/a',
      'https://xn--bcher-kva.example/b',
    ]);
  });

  test('accepts an allowed hostname but not its subdomains', () => {
    const result = parseText('example.net/a www.example.net/a', {
      allowedHostnames: ['example.net'],
    });

    expect(result.targets).toEqual(['https://example.net/a']);
  });
});

test.each([
  ['prefixes', 'https://Example.com/blog/#top', ['example.com/blog/'], []],
  ['prefixes', '/assets/*', ['example.com/assets/'], []],
  ['prefixes', '/assets/.*', ['example.com/assets/'], []],
  ['prefixes', 'www.example.com', ['www.example.com/'], ['wholeSite']],
  ['prefixes', '/blog?page=2', [], ['prefixWithQuery']],
  ['prefixes', '/images/*.png', [], ['wildcard']],
  ['prefixes', '/a'.repeat(31), [`example.com${'/a'.repeat(31)}`], []],
  ['prefixes', '/a'.repeat(32), [], ['prefixTooDeep']],
  ['hosts', 'WWW.example.com.,https://example.com/', ['www.example.com', 'example.com'], []],
  ['hosts', 'https://example.com/blog', ['example.com'], ['pathIgnored']],
  ['hosts', 'example.net', [], ['foreignHost']],
  ['hosts', '*.example.com', [], ['wildcardHost']],
  ['hosts', '/blog', [], ['invalidHostname']],
  ['tags', 'Cache-Tag: home, Product:42,HOME', ['home', 'Product:42'], []],
  ['tags', '["home", "list[0]"]', ['home', 'list[0]'], []],
  ['tags', '- /blog/*\n- “home”', ['/blog/*', 'home'], []],
  ['tags', '{"tags":["a","b"]}', ['a', 'b'], []],
  ['tags', JSON.stringify({ tags: ['a', 'b'] }, null, 2), ['a', 'b'], []],
  ['tags', '< cache-tag: a,b', ['a', 'b'], []],
  ['tags', 'a;b', ['a;b'], ['possiblyJoined']],
  ['tags', 'summer sale', [], ['tagWithSpace']],
  ['tags', 'café', [], ['invalidTag']],
  ['tags', 'a'.repeat(1025), [], ['targetTooLong']],
])('parses %s case %#', (mode, inputText, expectedTargets, expectedCodes) => {
  expect(parseText(inputText, { mode }).targets).toEqual(expectedTargets);
  expect(getCodes(inputText, { mode })).toEqual(expectedCodes);
});

test.each([
  ['files', 'https://example.com/news/*', 'example.com/news/'],
  ['files', 'pricing', '/pricing'],
  ['files', '/pricing,200,HIT', '/pricing'],
  ['files', `${A},/b`, `${A}\n/b`],
  ['prefixes', '/blog?page=2', 'example.com/blog'],
  ['files', `"${A},${B}"`, `${A}\n${B}`],
  ['hosts', 'www', 'www.example.com'],
  ['tags', 'summer sale', 'summer\nsale'],
] as const)('suggests a correction for the %s input %s', (mode, inputText, suggestion) => {
  expect(createPurgeParser({ mode, zoneName: 'example.com' })(inputText)).toMatchObject([
    { suggestion },
  ]);
});

describe('limits', () => {
  test('accepts 30 targets plus duplicates', () => {
    expect(getCodes(`${createPaths(30)}\n/0`)).toEqual([]);
  });

  test('reports the 11th URL when each is sent for three device types', () => {
    const maxTargetCount = getMaxTargetCount({ variant: { deviceType: 'all' } });

    expect(parseText(createPaths(11), { maxTargetCount }).diagnostics).toEqual([
      { lineNumber: 11, severity: 'error', code: 'tooManyTargets' },
    ]);
  });

  test('reports the 31st target without truncating the list', () => {
    const { targets, diagnostics } = parseText(createPaths(32));

    expect(targets).toHaveLength(32);
    expect(diagnostics).toEqual([{ lineNumber: 31, severity: 'error', code: 'tooManyTargets' }]);
  });

  test.each([
    ['ASCII', '/a\n'.repeat(33_334)],
    ['multi-byte', '/語\n'.repeat(20_001)],
  ])('refuses over 100 KB of %s text', (_name, inputText) => {
    expect(parseText(inputText)).toEqual({
      targets: [],
      diagnostics: [{ lineNumber: 1, severity: 'error', code: 'inputTooLarge' }],
    });
  });
});
