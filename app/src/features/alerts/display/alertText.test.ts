import { buildAlert } from '../../../../dev/fixtures/alerts';
import { createI18n } from '../../../i18n/createI18n';
import { formatAlertSummary, getAlertText } from './alertText';

const { t } = createI18n('en');

it('takes the title from the description when the header is empty', () => {
  const alert = buildAlert({
    header: { en: '' },
    description: { en: 'Lift closed\n\nUse the ramp.\nThank you.' },
  });

  expect(getAlertText(alert, 'en', t)).toMatchObject({
    title: 'Lift closed',
    description: 'Use the ramp.\nThank you.',
  });
});

it('takes the title from the effect when there is no text', () => {
  const alert = buildAlert({ header: {}, description: {}, effect: 'DETOUR' });

  expect(getAlertText(alert, 'en', t).title).toBe('Detour');
});

it('omits a description that repeats the header', () => {
  const alert = buildAlert({ header: { en: 'Lift closed' }, description: { en: 'Lift closed' } });

  expect(getAlertText(alert, 'en', t).description).toBe('');
});

it.each([
  [{ en: 'Works', fr: 'Travaux' }, undefined],
  [{ de: 'Bauarbeiten', fr: 'Travaux' }, 'In French'],
  [{ es: 'Obras' }, 'In another language'],
])('labels the description %j for an English rider as %s', (description, expected) => {
  expect(getAlertText(buildAlert({ description }), 'en', t).languageLabel).toBe(expected);
});

it.each([
  [{ header: { en: 'Lift closed' } }, 'Lift closed'],
  [{ header: { en: 'Strike' }, isOperatorWide: true, operatorIds: ['tec'] }, 'TEC · Strike'],
  [{ header: { nl: 'Lijn 32 omgeleid' }, effect: 'DETOUR' }, 'Detour · In Dutch · Lijn 32 omgeleid'],
])('summarizes %j as "%s"', (fields, expected) => {
  expect(formatAlertSummary(buildAlert({ ...fields, description: {} }), 'en', t)).toBe(expected);
});
