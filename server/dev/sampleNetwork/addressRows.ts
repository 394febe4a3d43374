import type { Row } from '../csvArchive';

/** Postcode | municipality in French | in Dutch | street in French | in Dutch | both ends | highest number. */
const STREET_TABLES = {
  bebru: `
    1000|Bruxelles|Brussel|Rue de la Loi|Wetstraat|50.8468 4.3630 50.8426 4.3835|200
    1000|Bruxelles|Brussel|Rue Neuve|Nieuwstraat|50.8500 4.3540 50.8550 4.3578|160
    1000|Bruxelles|Brussel|Rue Haute|Hoogstraat|50.8420 4.3520 50.8338 4.3450|320
    1030|Schaerbeek|Schaarbeek|Avenue Louis Bertrand|Louis Bertrandlaan|50.8648 4.3740 50.8635 4.3820|120
    1050|Ixelles|Elsene|Chaussée d'Ixelles|Elsensesteenweg|50.8378 4.3620 50.8280 4.3715|350
    1060|Saint-Gilles|Sint-Gillis|Avenue Fonsny|Fonsnylaan|50.8362 4.3392 50.8310 4.3320|130
    1070|Anderlecht|Anderlecht|Rue Wayez|Wayezstraat|50.8345 4.3170 50.8360 4.3070|200
    1080|Molenbeek-Saint-Jean|Sint-Jans-Molenbeek|Chaussée de Gand|Gentsesteenweg|50.854 4.341 50.858 4.320|450
    1160|Auderghem|Oudergem|Boulevard du Souverain|Vorstlaan|50.8060 4.4260 50.8250 4.4310|400
    1180|Uccle|Ukkel|Avenue Brugmann|Brugmannlaan|50.8150 4.3488 50.7990 4.3390|580
    1200|Woluwe-Saint-Lambert|Sint-Lambrechts-Woluwe|Tomberg|Tomberg|50.8420 4.4280 50.8490 4.4230|250`,
  bevlg: `
    2000|Anvers|Antwerpen||Meir|51.2186 4.4052 51.2180 4.4135|130
    2018|Anvers|Antwerpen||De Keyserlei|51.2175 4.4200 51.2179 4.4152|80
    9000|Gand|Gent||Veldstraat|51.0535 3.7218 51.0502 3.7222|90
    9000|Gand|Gent||Kortrijksesteenweg|51.0420 3.7180 51.0230 3.7060|900`,
  bewal: `
    4000|Liège|Luik|Rue des Guillemins||50.6290 5.5690 50.6252 5.5672|140
    4000|Liège|Luik|Féronstrée||50.6460 5.5770 50.6478 5.5855|180`,
};

function createStreetRows(tableRow: string): Row[] {
  const [postcode, municipalityFr, municipalityNl, streetFr, streetNl, ends, highestNumber] = tableRow
    .trim()
    .split('|');
  const [startLat, startLon, endLat, endLon] = ends.split(' ').map(Number);
  const houseCount = Number(highestNumber);
  return Array.from({ length: houseCount }, (_, index) => ({
    'EPSG:4326_lat': (startLat + ((endLat - startLat) * index) / houseCount).toFixed(5),
    'EPSG:4326_lon': (startLon + ((endLon - startLon) * index) / houseCount).toFixed(5),
    box_number: '',
    house_number: index + 1,
    municipality_id: municipalityNl,
    municipality_name_de: '',
    municipality_name_fr: municipalityFr,
    municipality_name_nl: municipalityNl,
    postcode,
    postname_fr: '',
    postname_nl: '',
    street_id: `${postcode} ${streetFr || streetNl}`,
    streetname_de: '',
    streetname_fr: streetFr,
    streetname_nl: streetNl,
    status: 'current',
  }));
}

/** Returns BeST Address rows by region: real streets, with evenly spaced house numbers. */
export function createAddressRows(): [region: string, rows: Row[]][] {
  return Object.entries(STREET_TABLES).map(([region, table]) => {
    const regionCode = `BE-${region.slice(2).toUpperCase()}`;
    const rows = table.trim().split('\n').flatMap(createStreetRows);
    return [region, rows.map((row) => ({ ...row, region_code: regionCode }))];
  });
}
