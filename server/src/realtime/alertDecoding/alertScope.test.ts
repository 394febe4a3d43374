import { describe, expect, it } from 'vitest';
import { buildFeedAlert } from '../../../test/realtime/buildFeedAlert';
import { UNMATCHED_ENTITY } from '../alerts/feedAlert';
import { restrictUnlocatedAlert } from './alertScope';

function getInformedEntities(text: string) {
  return restrictUnlocatedAlert(buildFeedAlert({ id: 'nmbs:1', description: { und: text } }))
    .informedEntities;
}

describe('an alert without entities', () => {
  it.each([
    'Nationale spoorstaking op 12 maart',
    'Grève nationale : service alternatif',
    'Strike announced',
    'Hinder door een vakbondsactie',
    'Manifestation nationale le 14/10',
    'Storm: vertragingen op het hele spoornet',
    'Retards sur l’ensemble du réseau',
    'Delays on the entire rail network',
  ])('is operator-wide with the text %j', (text) => {
    expect(getInformedEntities(text)).toEqual([]);
  });

  it.each(['Roosendaal (NL): geen treinen', 'Lift defect', 'Delays after a lightning strike'])(
    'selects nothing with the text %j',
    (text) => {
      expect(getInformedEntities(text)).toEqual([UNMATCHED_ENTITY]);
    },
  );
});
