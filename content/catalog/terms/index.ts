import type { Language } from '@/constants/languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';
import type { CatalogTerms } from './types';

export const TERMS_BY_LANGUAGE: Record<Language, CatalogTerms> = { en, fr, de, es, it, pt };
