import { describe, expect, it } from 'vitest';
import { convertToPlainText, deriveHeader } from './alertText';

describe('convertToPlainText', () => {
  it.each([
    ['<p>Geen <b>treinen</b></p>', 'Geen treinen'],
    ['Arr&ecirc;t d&#233;plac&eacute;', 'Arrêt déplacé'],
    ['Lijn 1<br>Lijn 2', 'Lijn 1\nLijn 2'],
    ['<h2>Omleiding</h2><ul><li>Kerk</li><li>Markt</li></ul>', 'Omleiding\n\n• Kerk\n• Markt'],
    ['<a href="https://operator.example/info">Meer info</a>', 'Meer info'],
    ['Werken<script>alert(1)</script><img src="map.png">', 'Werken'],
  ])('converts %j', (html, expectedText) => {
    expect(convertToPlainText(html)).toBe(expectedText);
  });

  it.each([
    'Gent <> Brugge',
    'Delay < 5 min',
    'av. J&P Carsoel',
    'Mons<Dour: bus de remplacement',
    'Info: <www.letec.be>',
    'Lijn 1\nLijn 2',
  ])('leaves %j unchanged', (text) => {
    expect(convertToPlainText(text)).toBe(text);
  });

  it('converts deeply nested markup', () => {
    expect(convertToPlainText(`Werken${'<div>'.repeat(10_000)}`)).toContain('Werken');
  });
});

describe('deriveHeader', () => {
  it('takes the first sentence', () => {
    expect(deriveHeader('Lijn 5 rijdt om via de Markt. Neem lijn 6.')).toBe('Lijn 5 rijdt om via de Markt');
  });

  it('continues after a one-word sentence', () => {
    expect(deriveHeader('Works. Take the bus at the next stop. Sorry.')).toBe(
      'Works. Take the bus at the next stop',
    );
  });

  it('shortens a long sentence at a word boundary', () => {
    expect(deriveHeader('omleiding '.repeat(20))).toBe(`${'omleiding '.repeat(8).trim()}…`);
  });
});
