import { splitMatchedSpans } from './matchedSpans';

function bracketMatches(spans: ReturnType<typeof splitMatchedSpans>) {
  return spans.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it.each([
  { text: 'Liège-Guillemins', searchText: 'GUIL liege', expected: '[Liège]-[Guil]lemins' },
  { text: 'Chaussée de Gand', searchText: 'and', expected: 'Chaussée de Gand' },
  { text: 'Gare (quai 2)', searchText: '( .*', expected: 'Gare (quai 2)' },
])('marks "$searchText" in "$text" as $expected', ({ text, searchText, expected }) => {
  const spans = splitMatchedSpans(text, searchText);

  expect(bracketMatches(spans)).toBe(expected);
});
