import { formatDayOfMonth, formatTime } from '@realtor/domain/formats/dates';
import type { Language } from '@realtor/domain/formats/language';
import type { ShowingFields } from '@realtor/domain/showings/endpoints';
import { formatReminder, SHOWING_OUTCOME_LABELS } from '@realtor/domain/showings/showing-labels';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import type { ChangeDescription, DescriptionContext } from '../../offline/collection-definition.ts';
import type { ShowingChange } from './showing-changes.ts';

const CHANGE_LABELS: Record<Language, Record<ShowingChange['kind'], string>> = {
  en: {
    create: 'New showing',
    edit: 'Showing changed',
    cancel: 'Showing cancelled',
    result: 'Showing result',
  },
  ru: { create: 'Новый показ', edit: 'Показ изменён', cancel: 'Показ отменён', result: 'Результат показа' },
};

const FIELD_LABELS: Record<Language, Record<string, string>> = {
  en: {
    requestId: 'Client',
    propertyId: 'Property',
    startsAt: 'Time',
    address: 'Address',
    reminderMin: 'Reminder',
    notes: 'Notes',
  },
  ru: {
    requestId: 'Клиент',
    propertyId: 'Объект',
    startsAt: 'Время',
    address: 'Адрес',
    reminderMin: 'Напоминание',
    notes: 'Заметки',
  },
} satisfies Record<Language, Record<keyof ShowingFields, string>>;

/** Returns an empty string for an id, which would mean nothing to the user. */
function formatFieldValue(field: string, value: unknown, language: Language): string {
  if (field === 'reminderMin') {
    return formatReminder(typeof value === 'number' ? value : null, language);
  }
  if (typeof value !== 'string' || field === 'requestId' || field === 'propertyId') {
    return '';
  }
  return field === 'startsAt' ? `${formatDayOfMonth(value, language)}, ${formatTime(value)}` : value;
}

function formatFields(fields: Partial<ShowingFields>, language: Language): string[] {
  return Object.entries(fields).map(([field, value]) => formatFieldValue(field, value, language));
}

function listChangeLines(change: ShowingChange, language: Language): (string | undefined)[] {
  switch (change.kind) {
    case 'create': {
      const { startsAt, address, notes } = change.input;
      return [change.linkedParts.client?.name, ...formatFields({ startsAt, address, notes }, language)];
    }
    case 'edit':
      return [change.linkedParts.client?.name, ...formatFields(change.input.changes, language)];
    case 'cancel':
      return [];
    case 'result':
      return [SHOWING_OUTCOME_LABELS[language][change.input.outcome], change.input.resultNote];
  }
}

export function describeShowingChange(
  change: ShowingChange,
  { language }: DescriptionContext,
): ChangeDescription {
  return {
    label: CHANGE_LABELS[language][change.kind],
    text: listChangeLines(change, language).filter(Boolean).join('\n'),
  };
}

export function describeShowingConflict(
  { field, losingValue }: FieldConflict,
  { language }: DescriptionContext,
): ChangeDescription {
  return {
    label: FIELD_LABELS[language][field] ?? CHANGE_LABELS[language].edit,
    text: formatFieldValue(field, losingValue, language),
  };
}
