import type { Messages } from '../en';

export const favourites: Messages['favourites'] = {
  sections: { stops: 'Haltes', routes: 'Bewaarde routes' },
  empty: {
    title: 'Nog geen favorieten',
    message:
      'Tik op de ster bij een halte, dan zie je hier de volgende ritten. Je favorieten blijven op dit toestel.',
    action: 'Zoek een halte',
  },
  hints: {
    stops: { title: 'Halte toevoegen', subtitle: 'Dan zie je hier de volgende ritten' },
    routes: { title: 'Route bewaren', subtitle: 'Plan een reis en tik op de bladwijzer' },
  },
  actions: {
    add: 'Favoriete halte toevoegen',
    menu: 'Opties voor {{label}}',
    rename: 'Naam wijzigen',
    moveToTop: 'Bovenaan zetten',
    moveUp: 'Naar boven',
    moveDown: 'Naar beneden',
    delete: 'Verwijderen',
    reverse: '{{label}} omkeren',
  },
  deleted: '{{label}} verwijderd',
  addResults: {
    ok: '{{label}} toegevoegd',
    duplicate: '{{label}} staat al bij je favorieten.',
    limitReached: '{{label}} kan er niet meer bij: de lijst is vol.',
  },
  stop: {
    line: 'Lijn {{name}}',
    alerts_one: '{{count}} storing',
    alerts_other: '{{count}} storingen',
    filter: 'Ritten filteren',
    filterNote: 'Deze favoriet toont alleen de ritten die je kiest.',
    oneDirection: 'Eén richting',
    next: 'Volgende vertrek: {{time}}',
  },
  route: {
    to: 'naar {{name}}',
    from: 'vanaf {{name}}',
    fromMyLocation: 'vanaf mijn locatie',
    reverseExists: 'De terugweg is al bewaard.',
    needsLocation: 'Sta locatie toe om de volgende reis te zien',
  },
};
