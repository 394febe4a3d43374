import type { Language } from '@transit/core';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
  viewport: { width: number; height: number };
}

const LIGHT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
  viewport: { width: 390, height: 844 },
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark', language: 'nl' },
  { ...LIGHT_VARIANT, name: 'french-320', language: 'fr', viewport: { width: 320, height: 693 } },
  { ...LIGHT_VARIANT, name: 'large-text', fontScale: 2 },
];
