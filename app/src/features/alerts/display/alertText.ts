import { findTranslation, type Alert, type Language } from '@transit/core';
import type { TFunction } from 'i18next';
import { formatOperatorNames } from '../../../i18n/formatters';

const NAMED_LANGUAGES = ['nl', 'fr', 'de', 'en'] as const;

interface AlertText {
  title: string;
  /** Empty when it adds nothing to `title`. */
  description: string;
  effect: string;
  operatorNames: string;
  /** Such as "In French", when the header or the description is not in the rider's language. */
  languageLabel: string | undefined;
}

function getLanguageLabel(languageCode: string, t: TFunction): string {
  return t(`alerts.languages.${NAMED_LANGUAGES.find((code) => code === languageCode) ?? 'other'}`);
}

/** Without a header, the title is the first line of the description, or else the effect. */
export function getAlertText(alert: Alert, language: Language, t: TFunction): AlertText {
  const translations = [alert.header, alert.description].flatMap(
    (text) => findTranslation(text, language) ?? [],
  );
  const distinctTexts = new Set(translations.map(({ text }) => text));
  const [firstLine, ...otherLines] = [...distinctTexts].join('\n').trim().split('\n');
  const otherLanguage = translations.find((translation) => translation.language !== language)?.language;
  const effect = t(`alerts.effects.${alert.effect}`);
  return {
    title: firstLine || effect,
    description: otherLines.join('\n').trim(),
    effect,
    operatorNames: formatOperatorNames(alert.operatorIds),
    languageLabel: otherLanguage === undefined ? undefined : getLanguageLabel(otherLanguage, t),
  };
}

/** The title for use without badges: after the operator in a strike, and after the effect in another language. */
export function formatAlertSummary(alert: Alert, language: Language, t: TFunction): string {
  const { title, effect, operatorNames, languageLabel } = getAlertText(alert, language, t);
  const parts = [alert.isOperatorWide && operatorNames, languageLabel && effect, languageLabel, title];
  return parts.filter(Boolean).join(' · ');
}
