import { getBelgianDate, getStopName, type AlertEffect, type Language } from '@transit/core';
import type { Timetable } from '../../../src/timetable/timetable';
import type { AlertKind, SimulatedAlert } from './simulateAlerts';

export interface AlertText {
  effect: AlertEffect;
  header: Record<Language, string>;
  description: Record<Language, string>;
}

const PLANNED_WORKS_TEMPLATE: AlertText = {
  effect: 'NO_SERVICE',
  header: {
    nl: '{from} - {to}: vervangbussen',
    fr: '{from} - {to} : bus de remplacement',
    en: '{from} - {to}: replacement buses',
  },
  description: {
    nl: 'Werken. Vanaf {date} is het verkeer onderbroken tussen {from} en {to}. Er rijden vervangbussen.',
    fr: 'Travaux. Dès le {date}, le trafic est interrompu entre {from} et {to}. Des bus de remplacement circulent.',
    en: 'Works. From {date}, service is interrupted between {from} and {to}. Replacement buses will run.',
  },
};

const STREET_TEMPLATES: Record<AlertKind, AlertText> = {
  plannedWorks: PLANNED_WORKS_TEMPLATE,
  detour: {
    effect: 'DETOUR',
    header: { nl: 'Lijn {line} omgeleid', fr: 'Ligne {line} déviée', en: 'Line {line} diverted' },
    description: {
      nl: 'Wegenwerken. Lijn {line} wordt omgeleid tussen {from} en {to}. Reken op 5 minuten extra reistijd.',
      fr: 'Travaux. La ligne {line} est déviée entre {from} et {to}. Prévoyez 5 minutes de plus.',
      en: 'Roadworks. Line {line} is diverted between {from} and {to}. Allow 5 extra minutes.',
    },
  },
  movedStop: {
    effect: 'STOP_MOVED',
    header: { nl: 'Halte {from} verplaatst', fr: 'Arrêt {from} déplacé', en: 'Stop {from} moved' },
    description: {
      nl: 'Werken. De halte {from} van lijn {line} is verplaatst. De tijdelijke halte staat 100 meter verder.',
      fr: 'Travaux. L’arrêt {from} de la ligne {line} est déplacé. L’arrêt provisoire se trouve 100 mètres plus loin.',
      en: 'Works. Stop {from} of line {line} has moved. The temporary stop is 100 metres further on.',
    },
  },
};

/** Trains and metros are neither diverted by roadworks nor given a temporary stop. */
const TRACK_TEMPLATES: Record<AlertKind, AlertText> = {
  plannedWorks: PLANNED_WORKS_TEMPLATE,
  detour: {
    effect: 'SIGNIFICANT_DELAYS',
    header: { nl: '{from} - {to}: vertragingen', fr: '{from} - {to} : retards', en: '{from} - {to}: delays' },
    description: {
      nl: 'Seinstoring. Vertragingen zijn mogelijk tussen {from} en {to}. Luister naar de aankondigingen.',
      fr: 'Panne de signalisation. Des retards sont possibles entre {from} et {to}. Écoutez les annonces.',
      en: 'Signal failure. Delays are possible between {from} and {to}. Listen to the announcements.',
    },
  },
  movedStop: {
    effect: 'ACCESSIBILITY_ISSUE',
    header: {
      nl: '{from}: lift buiten dienst',
      fr: '{from} : ascenseur hors service',
      en: '{from}: lift out of order',
    },
    description: {
      nl: 'Onderhoud. De lift naar de perrons in {from} is buiten dienst. Vraag het personeel om hulp.',
      fr: 'Entretien. L’ascenseur vers les quais à {from} est hors service. Demandez de l’aide au personnel.',
      en: 'Maintenance. The lift to the platforms at {from} is out of order. Ask the staff for assistance.',
    },
  },
};

export const STRIKE_TEXT: AlertText = {
  effect: 'REDUCED_SERVICE',
  header: { nl: 'Staking aangekondigd', fr: 'Grève annoncée', en: 'Strike announced' },
  description: {
    nl: 'Door een vakbondsactie zullen er op het hele net minder bussen en trams rijden.',
    fr: 'En raison d’une action syndicale, moins de bus et de trams circuleront sur tout le réseau.',
    en: 'Because of industrial action, fewer buses and trams will run on the whole network.',
  },
};

export function getAlertText({ stops }: Timetable, alert: SimulatedAlert): AlertText {
  const { kind, route, stopIndexes, activePeriods } = alert;
  const stopNames = stopIndexes.map((stopIndex) => stops.getNames(stopIndex));
  const [, month, day] = getBelgianDate(activePeriods[0].start).split('-');

  const fillTemplate = (template: Record<Language, string>, language: Language): string => {
    const values: Record<string, string> = {
      line: route.shortName,
      from: getStopName(stopNames[0], language),
      to: getStopName(stopNames[stopNames.length - 1], language),
      date: `${day}/${month}`,
    };
    return template[language].replace(/\{(\w+)\}/g, (_, name: string) => values[name]);
  };
  const fillTranslations = (template: Record<Language, string>): Record<Language, string> => ({
    nl: fillTemplate(template, 'nl'),
    fr: fillTemplate(template, 'fr'),
    en: fillTemplate(template, 'en'),
  });

  const templates = route.mode === 'rail' || route.mode === 'metro' ? TRACK_TEMPLATES : STREET_TEMPLATES;
  const { effect, header, description } = templates[kind];
  return { effect, header: fillTranslations(header), description: fillTranslations(description) };
}
