import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import type { RequestFields } from '@realtor/domain/client-requests/request-fields';
import type { Language } from '@realtor/domain/formats/language';

export const CHANGE_LABELS: Record<Language, Record<RequestChange['kind'], string>> = {
  en: {
    create: 'New request',
    edit: 'Edit',
    postpone: 'Postponement',
    resume: 'Resuming',
    refuse: 'Refusal',
    complete: 'Marking as done',
    comment: 'Comment',
  },
  ru: {
    create: 'Новая заявка',
    edit: 'Изменение',
    postpone: 'Перенос',
    resume: 'Возврат в работу',
    refuse: 'Отказ',
    complete: 'Завершение',
    comment: 'Комментарий',
  },
};

export const FIELD_LABELS: Record<Language, Record<keyof RequestFields, string>> = {
  en: {
    type: 'Request type',
    propertyType: 'Property type',
    clientName: 'Client name',
    clientPhone: 'Phone',
    clientEmail: 'E-mail',
    budget: 'Budget or price',
    rooms: 'Rooms',
    districtIds: 'Districts',
    address: 'Address',
    notes: 'Notes',
    followUpAt: 'Follow-up time',
    followUpText: 'Next step',
  },
  ru: {
    type: 'Тип заявки',
    propertyType: 'Тип объекта',
    clientName: 'Имя клиента',
    clientPhone: 'Телефон',
    clientEmail: 'Эл. почта',
    budget: 'Бюджет или цена',
    rooms: 'Комнаты',
    districtIds: 'Районы',
    address: 'Адрес',
    notes: 'Заметки',
    followUpAt: 'Время напоминания',
    followUpText: 'Следующий шаг',
  },
};
