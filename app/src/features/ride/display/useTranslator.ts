import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../storage/storageHooks';
import type { Translator } from './rideText';

export function useTranslator(): Translator {
  return { t: useTranslation().t, language: useLanguage() };
}
