import type { Messages } from '../en';

export const departures: Messages['departures'] = {
  title: 'Vertrektijden',
  offlineMessage:
    'Voor deze halte zijn geen vertrektijden bewaard. Ze verschijnen zodra je weer online bent.',
  row: { previousDelay: 'was {{delay}}' },
  filters: { all: 'Alles', line: 'Lijn', memberStop: 'Richting', towards: 'Richting {{name}}' },
  favourite: {
    add: 'Toevoegen aan favorieten',
    remove: 'Verwijderen uit favorieten',
    removed: 'Verwijderd uit favorieten',
    limitReached: 'Je kunt {{limit}} favorieten bewaren. Verwijder er eerst een.',
  },
  plan: { open: 'Plannen', from: 'Plan vanaf hier', to: 'Plan naar hier' },
  wheelchair: { yes: 'Rolstoeltoegankelijk', no: 'Niet rolstoeltoegankelijk' },
  later: { open: 'Latere vertrektijden', until: 'Getoond tot {{time}}' },
  allCancelled: { message: 'Al deze ritten zijn afgeschaft', action: 'Alternatief' },
  none: {
    title: 'Geen vertrek binnen 90 minuten',
    next: 'Volgende vertrek: {{time}}, {{line}} naar {{headsign}}.',
    noNext: 'Volgens de dienstregeling vertrekt hier de komende dagen niets.',
  },
  noMatch: {
    title: 'Niets voor deze filter',
    message: 'Binnen 90 minuten vertrekken hier wel andere ritten.',
    action: 'Alles tonen',
  },
  notFound: {
    title: 'Deze halte bestaat niet meer',
    message: 'Ze staat niet in de huidige dienstregeling.',
    action: 'Zoek een halte',
  },
  nearby: {
    title: 'In de buurt',
    nothingSaved: 'Geen bewaarde vertrektijden',
    noStops: { title: 'Geen haltes in de buurt', message: 'Verschuif de kaart of zoek een halte.' },
    notDownloaded: {
      title: 'Nog geen haltes bewaard',
      message: 'Ze worden gedownload zodra je online bent.',
    },
  },
};
