import type { Language } from '../formats/language.ts';
import type { RefuseReason, RequestStatus, RequestType } from './client-request.ts';

export const REQUEST_TYPE_LABELS: Record<Language, Record<RequestType, string>> = {
  en: { buy: 'Buy', sell: 'Sell', rent: 'Rent', let: 'Let' },
  ru: { buy: 'Купить', sell: 'Продать', rent: 'Снять', let: 'Сдать' },
};

export const REQUEST_STATUS_LABELS: Record<Language, Record<RequestStatus, string>> = {
  en: { active: 'Active', postponed: 'Postponed', refused: 'Refused', done: 'Done' },
  ru: { active: 'В работе', postponed: 'Отложена', refused: 'Отказ', done: 'Сделка' },
};

export const REFUSE_REASON_LABELS: Record<Language, Record<RefuseReason, string>> = {
  en: {
    changed_mind: 'Client changed their mind',
    other_agency: 'Went to another agency',
    unreachable: 'Can’t be reached',
    other: 'Other',
  },
  ru: {
    changed_mind: 'Клиент передумал',
    other_agency: 'Ушёл в другое агентство',
    unreachable: 'Не выходит на связь',
    other: 'Другое',
  },
};
