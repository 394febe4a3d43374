import type { Place } from '@transit/core';
import { buildBackendData } from '../../../dev/fixtures/backendData';
import { STOPS } from '../../../dev/fixtures/stops';
import { buildResultSections, buildSuggestionSections } from './searchSections';

const [STREET] = buildBackendData().addresses;
const FLAGEY: Place = { ...STREET, type: 'stop', name: 'Flagey', stopId: STOPS.flagey.id };
const HOME = { stop: STOPS.flagey, label: 'Home' };

function getSectionNames(sections: { name: string }[]) {
  return sections.map(({ name }) => name);
}

it('moves a result that is a favourite to the top', () => {
  const sections = buildResultSections('ixelles', [HOME], {
    places: [STREET, FLAGEY],
    routes: [],
    stops: [STOPS.flagey],
  });

  expect(getSectionNames(sections)).toEqual(['favourites', 'addresses']);
});

it.each(['hom', 'st pieters'])('finds the favourite Home at Gent-Sint-Pieters by "%s"', (searchText) => {
  const favourite = { stop: STOPS.gentSintPieters, label: 'Home' };

  const sections = buildResultSections(searchText, [favourite], { places: [], routes: [], stops: [] });

  expect(getSectionNames(sections)).toEqual(['favourites']);
});

it('starts with the section of the best result', () => {
  const sections = buildResultSections('gand', [], {
    places: [STREET, FLAGEY],
    routes: [],
    stops: [STOPS.flagey],
  });

  expect(getSectionNames(sections)).toEqual(['addresses', 'stops']);
});

it('puts a high-ranked stop above low-ranked addresses', () => {
  const places = [STREET, FLAGEY, ...Array(8).fill(STREET)];

  const sections = buildResultSections('gand', [], { places, routes: [], stops: [STOPS.flagey] });

  expect(sections.map(({ name, results }) => `${results.length} ${name}`)).toEqual([
    '4 addresses',
    '1 stops',
    '5 more',
  ]);
});

it('does not repeat a favourite among the recent searches', () => {
  const sections = buildSuggestionSections([HOME], [{ type: 'stop', stop: STOPS.flagey }]);

  expect(getSectionNames(sections)).toEqual(['favourites']);
});
