import type { SampleLine } from './sampleLine';

export const STIB_LINES: SampleLine[] = [
  {
    shortName: '1',
    mode: 'metro',
    color: 'B5378C',
    headwayMin: 7,
    stops: `Gare de l'Ouest/Weststation 50.8490 4.3209; Beekkant 50.8534 4.3230;
      Étangs Noirs/Zwarte Vijvers 50.8571 4.3331;
      Comte de Flandre/Graaf van Vlaanderen 50.8547 4.3405;
      Sainte-Catherine/Sint-Katelijne 50.8519 4.3480; De Brouckère 50.8498 4.3525;
      Gare Centrale/Centraal Station 50.8461 4.3583; Parc/Park 50.8457 4.3626;
      Arts-Loi/Kunst-Wet 50.8453 4.3692; Maelbeek/Maalbeek 50.8437 4.3776; Schuman 50.8428 4.3818;
      Merode 50.8394 4.3983; Montgomery 50.8378 4.4080; Gribaumont 50.8426 4.4190;
      Roodebeek 50.8476 4.4361; Alma 50.8500 4.4534; Stockel/Stokkel 50.8419 4.4645`,
  },
  {
    shortName: '5',
    mode: 'metro',
    color: 'F6A90B',
    headwayMin: 7,
    stops: `Erasme/Erasmus 50.8152 4.2673; La Roue/Het Rad 50.8213 4.2940;
      Saint-Guidon/Sint-Guido 50.8349 4.3053; Aumale 50.8397 4.3125; Gare de l'Ouest; Beekkant;
      Étangs Noirs; Comte de Flandre; Sainte-Catherine; De Brouckère; Gare Centrale; Parc; Arts-Loi;
      Maelbeek; Schuman; Merode; Thieffry 50.8331 4.4019; Pétillon 50.8275 4.4040;
      Delta 50.8182 4.4041; Beaulieu 50.8150 4.4100; Herrmann-Debroux 50.8122 4.4292`,
  },
  {
    shortName: '6',
    mode: 'metro',
    color: '0066A3',
    headwayMin: 6,
    stops: `Roi Baudouin/Koning Boudewijn 50.8965 4.3280; Heysel/Heizel 50.8972 4.3355;
      Bockstael 50.8792 4.3480; Belgica 50.8685 4.3370; Osseghem/Ossegem 50.8569 4.3252; Beekkant;
      Gare de l'Ouest; Clemenceau 50.8407 4.3315; Gare du Midi/Zuidstation 50.8363 4.3385;
      Porte de Hal/Hallepoort 50.8337 4.3435; Hôtel des Monnaies/Munthof 50.8333 4.3492;
      Louise/Louiza 50.8355 4.3550; Porte de Namur/Naamsepoort 50.8382 4.3617;
      Trône/Troon 50.8408 4.3662; Arts-Loi; Madou 50.8499 4.3692; Botanique/Kruidtuin 50.8538 4.3657;
      Rogier 50.8556 4.3583; Yser/IJzer 50.8573 4.3512; Ribaucourt 50.8605 4.3395;
      Elisabeth 50.8631 4.3307`,
  },
  {
    shortName: '92',
    mode: 'tram',
    color: 'E43C2E',
    headwayMin: 10,
    stops: `Schaerbeek Gare/Schaarbeek Station 50.8774 4.3794; Verboekhoven 50.8714 4.3753;
      Pogge 50.8664 4.3750; Robiano 50.8601 4.3712; Sainte-Marie/Sint-Maria 50.8580 4.3682; Botanique;
      Congrès/Congres 50.8504 4.3642; Parc; Palais/Paleizen 50.8437 4.3607;
      Royale/Koning 50.8418 4.3586; Petit Sablon/Kleine Zavel 50.8401 4.3564; Poelaert 50.8370 4.3534;
      Louise; Stéphanie/Stefania 50.8333 4.3570; Faider 50.8295 4.3559; Janson 50.8258 4.3546;
      Ma Campagne 50.8223 4.3533; Darwin 50.8182 4.3507; Vanderkindere 50.8129 4.3474;
      Héros/Helden 50.8033 4.3414; Dieweg 50.7956 4.3489;
      Place Saint-Job/Sint-Jobplein 50.7937 4.3666; Fort-Jaco 50.7896 4.3738`,
  },
  {
    shortName: '71',
    mode: 'bus',
    color: '4C8B33',
    headwayMin: 8,
    stops: `De Brouckère; Arenberg 50.8482 4.3565; Gare Centrale; Bozar 50.8441 4.3591; Royale; Trône;
      Porte de Namur; Fernand Cocq 50.8331 4.3665; Flagey 50.8271 4.3721; Buyl 50.8174 4.3807;
      ULB 50.8141 4.3841; Cimetière d'Ixelles/Begraafplaats van Elsene 50.8160 4.3907; Delta`,
  },
  {
    shortName: '95',
    mode: 'bus',
    color: '306196',
    headwayMin: 8,
    stops: `Grand-Place/Grote Markt 50.8450 4.3517; César De Paepe 50.8429 4.3508;
      Grand Sablon/Grote Zavel 50.8414 4.3534; Petit Sablon; Royale; Trône;
      Luxembourg/Luxemburg 50.8389 4.3727; Blyckaerts 50.8329 4.3748; Rodin 50.8273 4.3820;
      Cimetière d'Ixelles; Arcades/Arcaden 50.8102 4.3970; Keym 50.8096 4.4034; Wiener 50.7986 4.4198`,
  },
  {
    shortName: 'N09',
    mode: 'bus',
    color: '4C8B33',
    headwayMin: 30,
    isNightLine: true,
    stops: `Gare Centrale; Royale; Trône; Porte de Namur; Fernand Cocq; Flagey; Buyl; ULB;
      Cimetière d'Ixelles; Delta; Beaulieu; Herrmann-Debroux`,
  },
];
