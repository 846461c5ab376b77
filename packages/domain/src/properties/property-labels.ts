import type { Language } from '../formats/language.ts';
import type { DealType, PropertyStatus, PropertyType } from './property.ts';

export const DEAL_TYPE_LABELS: Record<Language, Record<DealType, string>> = {
  en: { sale: 'Sale', rent: 'Rent' },
  ru: { sale: 'Продажа', rent: 'Аренда' },
};

export const PROPERTY_TYPE_LABELS: Record<Language, Record<PropertyType, string>> = {
  en: { flat: 'Flat', house: 'House', room: 'Room', commercial: 'Commercial', land: 'Land' },
  ru: { flat: 'Квартира', house: 'Дом', room: 'Комната', commercial: 'Коммерческая', land: 'Участок' },
};

const STATUS_LABELS: Record<Language, Record<PropertyStatus | 'let', string>> = {
  en: { active: 'Active', reserved: 'Reserved', sold: 'Sold', let: 'Let', archived: 'Archived' },
  ru: { active: 'Активен', reserved: 'Бронь', sold: 'Продан', let: 'Сдан', archived: 'В архиве' },
};

type StatusFields = { status: PropertyStatus; dealType: DealType };

/** A rental with status `sold` reads "Let". */
export function getStatusLabelKey({ status, dealType }: StatusFields): PropertyStatus | 'let' {
  return status === 'sold' && dealType === 'rent' ? 'let' : status;
}

export function formatPropertyStatus(property: StatusFields, language: Language): string {
  return STATUS_LABELS[language][getStatusLabelKey(property)];
}
