import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { GeometryCollection, MultiPolygon, Polygon, Topology } from 'topojson-specification';

type CountryProperties = { name: string };

interface Countries extends GeometryCollection<CountryProperties> {
  geometries: (Polygon<CountryProperties> | MultiPolygon<CountryProperties>)[];
}

const WORLD_ATLAS_PATH = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');

/** Loads Natural Earth's outlines of the countries with the given English names. */
export async function loadCountries(names: string[]): Promise<{ topology: Topology; countries: Countries }> {
  const topology = JSON.parse(await readFile(WORLD_ATLAS_PATH, 'utf8')) as Topology<{ countries: Countries }>;
  const geometries = topology.objects.countries.geometries.filter(({ properties }) =>
    names.includes(properties?.name ?? ''),
  );
  return { topology, countries: { type: 'GeometryCollection', geometries } };
}
