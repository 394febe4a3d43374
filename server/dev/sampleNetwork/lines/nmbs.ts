import type { SampleLine } from './sampleLine';

const BRUSSELS_JUNCTION = 'Brussel-Zuid; Brussel-Centraal; Brussel-Noord';

function createIntercityLine(headwayMin: number, stops: string): SampleLine {
  return { shortName: 'IC', mode: 'rail', color: '016AB3', headwayMin, stops };
}

export const NMBS_LINES: SampleLine[] = [
  createIntercityLine(
    30,
    `Oostende; Brugge; Gent-Sint-Pieters; (Denderleeuw); ${BRUSSELS_JUNCTION}; (Schaarbeek); Leuven;
    (Tienen); (Landen); Liège-Guillemins; Verviers-Central; Eupen`,
  ),
  createIntercityLine(
    30,
    `Kortrijk; Gent-Sint-Pieters; (Denderleeuw); ${BRUSSELS_JUNCTION}; (Schaarbeek);
    Brussels Airport - Zaventem; Leuven; Aarschot; Diest; Hasselt; Genk`,
  ),
  createIntercityLine(
    30,
    `Charleroi-Central; Nivelles; Braine-l'Alleud; ${BRUSSELS_JUNCTION}; (Schaarbeek); (Vilvoorde);
    Mechelen; Antwerpen-Berchem; Antwerpen-Centraal`,
  ),
  createIntercityLine(
    60,
    `${BRUSSELS_JUNCTION}; Brussel-Schuman; Brussel-Luxemburg; Ottignies; Gembloux; Namur; Ciney;
    Marloie; Libramont; Arlon`,
  ),
  createIntercityLine(
    30,
    `De Panne; Diksmuide; Lichtervelde; Gent-Sint-Pieters; Gent-Dampoort; Lokeren; Sint-Niklaas;
    Antwerpen-Zuid; Antwerpen-Berchem; Antwerpen-Centraal`,
  ),
  createIntercityLine(
    60,
    'Kortrijk; Mouscron; Tournai; Mons; La Louvière-Sud; Charleroi-Central; Namur; Huy; Liège-Guillemins',
  ),
  createIntercityLine(
    60,
    `Tournai; Ath; Enghien; Halle; ${BRUSSELS_JUNCTION}; (Schaarbeek); Brussels Airport - Zaventem`,
  ),
  createIntercityLine(
    60,
    `Mons; Braine-le-Comte; (Halle); ${BRUSSELS_JUNCTION}; (Schaarbeek); Leuven; Tienen; Landen; Hasselt`,
  ),
  createIntercityLine(60, 'Antwerpen-Centraal; Antwerpen-Berchem; Lier; Herentals; Turnhout'),
  createIntercityLine(60, 'Gent-Sint-Pieters; Wetteren; Dendermonde; Mechelen; Leuven'),
  {
    shortName: 'S1',
    mode: 'rail',
    color: '0E5E2F',
    headwayMin: 30,
    stops: `Nivelles; Braine-l'Alleud; ${BRUSSELS_JUNCTION}; Schaarbeek; Vilvoorde; Mechelen;
      Antwerpen-Berchem; Antwerpen-Centraal`,
  },
  {
    shortName: 'L',
    mode: 'rail',
    color: '016AB3',
    headwayMin: 60,
    stops: 'Gent-Sint-Pieters; Wetteren; Aalst; Denderleeuw',
  },
];
