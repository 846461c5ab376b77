import { type Language, selectPluralForm } from '../formats/language.ts';
import type { PropertyCard } from '../properties/property.ts';
import type { Selection } from './selection.ts';

const WORDS = {
  en: {
    home: { one: 'home', many: 'homes' },
    property: { one: 'property', many: 'properties' },
    suffix: 'picked for you',
  },
  ru: {
    home: { one: 'вариант', few: 'варианта', many: 'вариантов' },
    property: { one: 'объект', few: 'объекта', many: 'объектов' },
    suffix: 'для вас',
  },
};

/** `3 homes picked for you`, or `3 properties picked for you` when one is land or commercial. */
export function formatSelectionTitle(properties: Pick<PropertyCard, 'type'>[], language: Language): string {
  const words = WORDS[language];
  const isResidential = properties.every(({ type }) => type !== 'land' && type !== 'commercial');
  const noun = selectPluralForm(properties.length, isResidential ? words.home : words.property, language);
  return `${properties.length} ${noun} ${words.suffix}`;
}

/** The link is part of the text, because some messengers keep only one of a share's text and URL. */
export function formatShareText({ message, items, url }: Selection, language: Language): string {
  const properties = items.map(({ property }) => property);
  return `${message || formatSelectionTitle(properties, language)}\n${url}`;
}
