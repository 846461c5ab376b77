import { type } from 'arktype';

export const languageSchema = type("'en' | 'ru'");
export type Language = typeof languageSchema.infer;

/** Noun forms by CLDR plural category. English uses only `one` and `many`. */
export interface PluralForms {
  one: string;
  few?: string;
  many: string;
}

/** Returns the form of a noun that follows the integer `count`. */
export function selectPluralForm(count: number, forms: PluralForms, language: Language): string {
  const category = pluralRules[language].select(count);
  if (category === 'one') {
    return forms.one;
  }
  return category === 'few' ? (forms.few ?? forms.many) : forms.many;
}

const pluralRules = { en: new Intl.PluralRules('en'), ru: new Intl.PluralRules('ru') };
