import { formatDistrictNames } from '../districts/district-formats.ts';
import type { Language } from '../formats/language.ts';
import { formatCompactRoubles, formatRoubles, NO_BREAK_SPACE } from '../formats/numbers.ts';
import { formatPrice, formatRoomOptions } from '../properties/property-formats.ts';
import { PROPERTY_TYPE_LABELS } from '../properties/property-labels.ts';
import { DEAL_TYPE_BY_REQUEST_TYPE, isSearchRequest, type RequestHeader } from './client-request.ts';
import { REFUSE_REASON_LABELS } from './request-labels.ts';

const WORDS = { en: { upTo: 'up to', asking: 'asking' }, ru: { upTo: 'до', asking: 'за' } };

/** `№ 128` */
export function formatRequestNumber(number: number): string {
  return `№${NO_BREAK_SPACE}${number}`;
}

/** `up to 18 000 000 ₽` for a client who searches, or `60 000 ₽ a month` for one who owns. */
export function formatBudget(
  request: Pick<RequestHeader, 'type'>,
  budget: number,
  language: Language,
): string {
  const price = formatPrice({ price: budget, dealType: DEAL_TYPE_BY_REQUEST_TYPE[request.type] }, language);
  return isSearchRequest(request) ? `${WORDS[language].upTo} ${price}` : price;
}

/** Abbreviates a sale price, unless that would round it. */
function formatShortBudget(request: Pick<RequestHeader, 'type'>, budget: number, language: Language): string {
  if (DEAL_TYPE_BY_REQUEST_TYPE[request.type] === 'rent') {
    return formatBudget(request, budget, language);
  }
  const isExactWhenCompact = budget % (budget < 1e9 ? 1e5 : 1e8) === 0;
  const amount = isExactWhenCompact ? formatCompactRoubles(budget, language) : formatRoubles(budget);
  return `${isSearchRequest(request) ? WORDS[language].upTo : WORDS[language].asking} ${amount}`;
}

/** `2–3 rooms · up to 18M ₽ · Khamovniki +1` */
export function formatRequestCriteria(
  request: Pick<RequestHeader, 'type' | 'propertyType' | 'rooms' | 'budget'>,
  districtNames: string[],
  language: Language,
): string {
  const { propertyType, rooms, budget } = request;
  const parts = [
    (propertyType !== 'flat' || rooms.length === 0) && PROPERTY_TYPE_LABELS[language][propertyType],
    formatRoomOptions(rooms, language),
    budget !== null && formatShortBudget(request, budget, language),
    formatDistrictNames(districtNames, 1),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The agent's own note stands in for the reason "Other". Returns an empty string for a request that is not refused. */
export function formatRefuseReason(
  { refuseReason, refuseNote }: Pick<RequestHeader, 'refuseReason' | 'refuseNote'>,
  language: Language,
): string {
  return refuseNote || (refuseReason === null ? '' : REFUSE_REASON_LABELS[language][refuseReason]);
}

/** `Maria Kuznetsova · № 128`, or the name alone before the request has a number. */
export function formatClientLabel({
  clientName,
  number,
}: Pick<RequestHeader, 'clientName' | 'number'>): string {
  return number === null ? clientName : `${clientName} · ${formatRequestNumber(number)}`;
}
