export interface SampleStation {
  code: string;
  /** `Dutch/French` where both are official. */
  localName: string;
  nameFr: string;
  nameNl: string;
  nameEn: string;
  lat: number;
  lon: number;
}

/** Code, latitude, longitude, local name, and the French, Dutch and English names where they differ. */
const STATION_TABLE = `
8895000 50.9428 4.0397 Aalst|Alost
8833209 50.9844 4.8240 Aarschot
8821121 51.1992 4.4322 Antwerpen-Berchem|Anvers-Berchem||Antwerp-Berchem
8821006 51.2172 4.4211 Antwerpen-Centraal|Anvers-Central||Antwerp-Central
8821196 51.1978 4.3903 Antwerpen-Zuid|Anvers-Sud||Antwerp-South
8866001 49.6805 5.8100 Arlon||Aarlen
8886009 50.6269 3.7774 Ath||Aat
8814258 50.6848 4.3755 Braine-l'Alleud||Eigenbrakel
8883006 50.6051 4.1377 Braine-le-Comte||'s Gravenbrakel
8891009 51.1972 3.2167 Brugge|Bruges||Bruges
8813003 50.8457 4.3568 Brussel-Centraal/Bruxelles-Central|Bruxelles-Central|Brussel-Centraal|Brussels-Central
8811304 50.8389 4.3737 Brussel-Luxemburg/Bruxelles-Luxembourg|Bruxelles-Luxembourg|Brussel-Luxemburg
8812005 50.8597 4.3608 Brussel-Noord/Bruxelles-Nord|Bruxelles-Nord|Brussel-Noord|Brussels-North
8811916 50.8433 4.3807 Brussel-Schuman/Bruxelles-Schuman|Bruxelles-Schuman|Brussel-Schuman|Brussels-Schuman
8814001 50.8357 4.3365 Brussel-Zuid/Bruxelles-Midi|Bruxelles-Midi|Brussel-Zuid|Brussels-South
8819406 50.8965 4.4821 Brussels Airport - Zaventem
8872009 50.4047 4.4386 Charleroi-Central||Charleroi-Centraal
8864501 50.2911 5.0914 Ciney
8892338 51.0774 2.6020 De Panne|La Panne
8895802 50.8919 4.0718 Denderleeuw
8893401 51.0228 4.1014 Dendermonde|Termonde
8831401 50.9933 5.0500 Diest
8892452 51.0327 2.8689 Diksmuide|Dixmude
8883311 50.6973 4.0474 Enghien||Edingen
8844628 50.6352 6.0371 Eupen
8861200 50.5705 4.6915 Gembloux
8831765 50.9671 5.4977 Genk
8893120 51.0564 3.7406 Gent-Dampoort|Gand-Dampoort||Ghent-Dampoort
8892007 51.0359 3.7107 Gent-Sint-Pieters|Gand-Saint-Pierre||Ghent-Sint-Pieters
8814308 50.7339 4.2406 Halle|Hal
8831005 50.9308 5.3276 Hasselt
8821717 51.1815 4.8295 Herentals
8843307 50.5272 5.2342 Huy||Hoei
8896008 50.8245 3.2645 Kortrijk|Courtrai
8882206 50.4650 4.1906 La Louvière-Sud||La Louvière-Zuid
8833605 50.7479 5.0797 Landen
8833001 50.8823 4.7159 Leuven|Louvain
8865003 49.9204 5.3793 Libramont
8892205 51.0252 3.1272 Lichtervelde
8821600 51.1358 4.5606 Lier|Lierre
8841004 50.6245 5.5667 Liège-Guillemins||Luik-Guillemins
8894201 51.1081 3.9878 Lokeren
8864345 50.2028 5.3139 Marloie
8822004 51.0176 4.4828 Mechelen|Malines
8881000 50.4539 3.9425 Mons||Bergen
8885704 50.7410 3.2284 Mouscron||Moeskroen
8863008 50.4688 4.8622 Namur||Namen
8814209 50.5996 4.3351 Nivelles||Nijvel
8891702 51.2282 2.9258 Oostende|Ostende||Ostend
8811601 50.6737 4.5694 Ottignies
8811007 50.8785 4.3786 Schaarbeek/Schaerbeek|Schaerbeek|Schaarbeek
8894508 51.1715 4.1430 Sint-Niklaas|Saint-Nicolas
8833308 50.8080 4.9258 Tienen|Tirlemont
8885001 50.6131 3.3969 Tournai||Doornik
8821907 51.3220 4.9374 Turnhout
8844008 50.5881 5.8549 Verviers-Central||Verviers-Centraal
8811189 50.9246 4.4328 Vilvoorde|Vilvorde
8893559 51.0016 3.8819 Wetteren`;

function parseStation(row: string): SampleStation {
  const [code, lat, lon, ...words] = row.split(' ');
  const [localName, nameFr = '', nameNl = '', nameEn = ''] = words.join(' ').split('|');
  return { code, localName, nameFr, nameNl, nameEn, lat: Number(lat), lon: Number(lon) };
}

export const SAMPLE_STATIONS: SampleStation[] = STATION_TABLE.trim().split('\n').map(parseStation);
