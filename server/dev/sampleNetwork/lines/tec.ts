import type { SampleLine } from './sampleLine';

export const TEC_LINES: SampleLine[] = [
  {
    shortName: 'T1',
    mode: 'tram',
    color: 'FFCD00',
    headwayMin: 6,
    stops: `LIÈGE Coronmeuse 50.6548 5.6123; LIÈGE Pont Atlas 50.6492 5.5974;
      LIÈGE Pont Maghin 50.6474 5.5858; LIÈGE Place Saint-Lambert 50.6449 5.5738;
      LIÈGE Opéra 50.6440 5.5700; LIÈGE Sauvenière 50.6419 5.5666; LIÈGE Pont d'Avroy 50.6393 5.5688;
      LIÈGE Blonden 50.6299 5.5692; LIÈGE Petit Paradis 50.6274 5.5717;
      LIÈGE Gare des Guillemins 50.6249 5.5686; LIÈGE Général Leman 50.6203 5.5736;
      LIÈGE Val Benoît 50.6145 5.5728; SCLESSIN Place Ferrer 50.6097 5.5534;
      SCLESSIN Standard 50.6110 5.5438`,
  },
  {
    shortName: '10',
    mode: 'bus',
    color: 'FFCD00',
    headwayMin: 15,
    stops: `LIÈGE Place Saint-Lambert; LIÈGE Place Delcour 50.6391 5.5816; LIÈGE Cornillon 50.6355 5.5924;
      BRESSOUX Rue Lamarche 50.6381 5.5981; GRIVEGNÉE Rue Fraischamps 50.6307 5.6083;
      BOIS-DE-BREUX Viaduc 50.6266 5.6357; BEYNE-HEUSAY Maison Communale 50.6228 5.6524;
      FLÉRON Rue de Romsée 50.6147 5.6781`,
  },
  {
    shortName: '12',
    mode: 'bus',
    color: 'FFCD00',
    headwayMin: 15,
    stops: `LIÈGE Place Saint-Lambert; LIÈGE Cadran 50.6461 5.5689; LIÈGE Fontainebleau 50.6469 5.5584;
      LIÈGE Rue en Glain 50.6482 5.5501; ANS Place Nicolaï 50.6526 5.5403;
      ANS Rue des Français 50.6564 5.5301; ANS Rue de la Station 50.6641 5.5109;
      LONCIN Rue de Jemeppe 50.6660 5.5049`,
  },
];
