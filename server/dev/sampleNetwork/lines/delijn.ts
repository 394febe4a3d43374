import type { SampleLine } from './sampleLine';

export const DELIJN_LINES: SampleLine[] = [
  {
    shortName: '1',
    mode: 'tram',
    color: '8C2B87',
    headwayMin: 10,
    stops: `Antwerpen Zuid 51.1998 4.3910; Antwerpen Bolivarplaats 51.2033 4.3894;
      Antwerpen Bres 51.2076 4.3987; Antwerpen Nationale Bank 51.2116 4.4084;
      Antwerpen Stadspark 51.2141 4.4118; Antwerpen Opera 51.2185 4.4155;
      Antwerpen Roosevelt 51.2207 4.4166; Antwerpen Paardenmarkt 51.2247 4.4154;
      Antwerpen Noorderplaats 51.2302 4.4131; Antwerpen Noorderbrug 51.2390 4.4206;
      Antwerpen Kinepolis 51.2455 4.4204; Antwerpen P+R Luchtbal 51.2633 4.4184`,
  },
  {
    shortName: '7',
    mode: 'tram',
    color: '0056A4',
    headwayMin: 10,
    stops: `Antwerpen MAS 51.2300 4.4038; Antwerpen Sint-Paulusplaats 51.2250 4.4017;
      Antwerpen Keizerstraat 51.2216 4.4049; Antwerpen Meirbrug 51.2187 4.4050;
      Antwerpen Mechelseplein 51.2134 4.4051; Antwerpen Nationale Bank;
      Antwerpen Harmonie 51.2013 4.4130; Berchem Sint-Willibrordus 51.1928 4.4217;
      Berchem Pulhof 51.1825 4.4312; Mortsel Gevaert 51.1743 4.4409;
      Mortsel Gemeenteplein 51.1709 4.4489`,
  },
  {
    shortName: '17',
    mode: 'bus',
    color: 'EF7D00',
    headwayMin: 15,
    stops: `Antwerpen Felixarchief 51.2272 4.4082; Antwerpen Paardenmarkt; Antwerpen Roosevelt;
      Antwerpen Centraal Station 51.2180 4.4200; Antwerpen Lange Kievitstraat 51.2133 4.4208;
      Antwerpen Lange Leemstraat 51.2062 4.4184; Antwerpen Harmonie;
      Antwerpen Desguinlei 51.1937 4.4080; Wilrijk Kruishof 51.1815 4.3920;
      Wilrijk Bist 51.1702 4.3950; Edegem Universitair Ziekenhuis 51.1574 4.4119`,
  },
  {
    shortName: 'T1',
    mode: 'tram',
    color: 'FFCC00',
    headwayMin: 8,
    stops: `Gent Flanders Expo 51.0248 3.6927; Gent Maaltebruggestraat 51.0247 3.7065;
      Gent Tuinwijklaan 51.0315 3.7069; Gent Sint-Pietersstation 51.0370 3.7094;
      Gent Koning Albertbrug 51.0428 3.7111; Gent Rozemarijnbrug 51.0500 3.7098;
      Gent Koophandelsplein 51.0504 3.7220; Gent Vogelmarkt 51.0505 3.7260; Gent Zuid 51.0481 3.7316;
      Gent Vijfwindgatenstraat 51.0445 3.7336; Ledeberg Ledebergplein 51.0374 3.7430;
      Gentbrugge Stelplaats 51.0373 3.7495`,
  },
  {
    shortName: 'T2',
    mode: 'tram',
    color: '15882E',
    headwayMin: 10,
    stops: `Melle Leeuw 51.0251 3.7724; Gentbrugge Schooldreef 51.0320 3.7603; Gentbrugge Stelplaats;
      Gent Keizerpoort 51.0427 3.7381; Gent Vijfwindgatenstraat; Gent Zuid;
      Gent Duivelsteen 51.0520 3.7282; Gent Korenmarkt 51.0538 3.7224;
      Gent Gravensteen 51.0568 3.7209; Gent Rabot 51.0599 3.7120; Gent Guislainstraat 51.0666 3.7020;
      Gent Van Beverenplein 51.0722 3.7087`,
  },
  {
    shortName: 'N1',
    mode: 'bus',
    color: 'FFCC00',
    headwayMin: 45,
    isNightLine: true,
    stops: `Gent Sint-Pietersstation; Gent Koning Albertbrug; Gent Rozemarijnbrug; Gent Koophandelsplein;
      Gent Vogelmarkt; Gent Zuid; Gent Vijfwindgatenstraat; Ledeberg Ledebergplein`,
  },
];
