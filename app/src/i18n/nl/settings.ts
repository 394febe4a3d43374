import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Instellingen',
  sections: { display: 'Weergave', journeys: 'Reizen', data: 'Gegevens' },
  system: 'Systeem',
  systemNote: 'Volgt je toestel',
  language: 'Taal',
  languageNote: 'Haltenamen blijven zoals ze op de borden staan.',
  appearance: { title: 'Thema', light: 'Licht', dark: 'Donker' },
  dimEstimated: { title: 'Berekende posities dimmen', subtitle: 'Voertuigen zonder gemeten positie' },
  walkSpeed: '{{distance}}/u',
  dataSources: {
    title: 'Bronnen',
    lastRefresh: 'Laatst vernieuwd: {{day}} om {{time}}',
    neverRefreshed: 'Nog niet vernieuwd',
    summary: 'Officiële open data',
    validUntil: 'Dienstregeling tot en met {{date}}',
    operators: 'Vervoerders',
    otherSources: 'Portaal, kaart en adressen',
    licence: 'Licentie: {{licence}}',
    feeds: { up: 'Realtime', partial: 'Deels realtime', down: 'Alleen dienstregeling' },
    purposes: {
      portal: 'Opendataportaal',
      basemap: 'Kaart',
      streets: 'Straten en spoorlijnen',
      addresses: 'Adressen',
      stations: 'Stationsnamen',
      other: 'Andere gegevens',
    },
    modificationNotice: 'Bevat gegevens van deze vervoerders, bewerkt door Belgian Public Transport.',
    disclaimer: 'Deze app is niet gemaakt of goedgekeurd door de vervoerders.',
    linkFailed: 'Kan {{url}} niet openen',
  },
  privacy: {
    title: 'Privacy',
    summary: 'Geen account, tracking of reclame',
    introduction: 'De app maakt alleen verbinding met de eigen server.',
    sections: {
      local: 'Blijft op dit toestel',
      sent: 'Gaat naar onze server',
      kept: 'Bewaard op onze server',
    },
    topics: {
      position: {
        title: 'Je exacte locatie',
        message:
          'Die wordt nooit verstuurd en nooit bewaard. Zolang je een reis volgt, onthoudt de app het vertrekpunt, afgerond tot ongeveer 100\u00A0m.',
      },
      savedData: {
        title: 'Wat je bewaart',
        message:
          'Favorieten, routes, de namen die je ze geeft, recente zoekopdrachten en instellingen staan alleen hier.',
      },
      mapArea: {
        title: 'Het kaartgebied',
        message: 'Verruimd tot vakken van meer dan een kilometer, ook voor storingen in je buurt.',
      },
      searchText: { title: 'Zoektekst', message: 'Wat je typt om een halte of adres te vinden.' },
      stops: {
        title: 'Haltes',
        message:
          'De haltes die je opent, die in de buurt en je favorieten, voor hun vertrektijden en storingen.',
      },
      trip: {
        title: 'De rit die je volgt',
        message:
          'Ook een voertuig dat je opent, voor de actuele tijden, en de lijnen van een storing die je opent.',
      },
      journey: {
        title: 'Vertrek en bestemming',
        message: 'Van een reis die je plant of bewaard hebt, afgerond tot ongeveer 100\u00A0m.',
      },
      logs: {
        title: 'Niets over jou',
        message: 'De logbestanden bevatten geen IP-adres, zoektekst, halte of kaartgebied.',
      },
    },
  },
  deleteAll: {
    action: 'Alle lokale gegevens wissen',
    title: 'Alle lokale gegevens wissen?',
    message:
      'Je favorieten, bewaarde routes, recente zoekopdrachten, instellingen en offlinegegevens verdwijnen, en de rit die je volgt stopt. Dit kun je niet ongedaan maken.',
    confirm: 'Alles wissen',
    done: 'Alle lokale gegevens zijn gewist',
  },
};
