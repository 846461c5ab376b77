import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import {
  type RequestFields,
  storedRequestFieldsSchema,
} from '@realtor/domain/client-requests/request-fields';
import { formatRefuseReason } from '@realtor/domain/client-requests/request-formats';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { formatDate, formatTime } from '@realtor/domain/formats/dates';
import type { Language } from '@realtor/domain/formats/language';
import { formatRoubles } from '@realtor/domain/formats/numbers';
import { formatPhone } from '@realtor/domain/formats/phone';
import { formatRoomOptions } from '@realtor/domain/properties/property-formats';
import { PROPERTY_TYPE_LABELS } from '@realtor/domain/properties/property-labels';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import type { ChangeDescription, DescriptionContext } from '../../offline/collection-definition.ts';
import { CHANGE_LABELS, FIELD_LABELS } from './change-labels.ts';

const partialFieldsSchema = storedRequestFieldsSchema.partial();

function formatOwnDate(isoDate: string, language: Language): string {
  return formatDate(isoDate, new Date(isoDate), language);
}

/** Returns the label and the displayed value of each field that `fields` holds. A cleared field has empty text. */
function describeFields(
  fields: Partial<RequestFields>,
  { language, getDistrictNames }: DescriptionContext,
): ChangeDescription[] {
  const { type, propertyType, clientPhone, budget, rooms, districtIds, followUpAt } = fields;
  const texts = new Map<string, string | null | undefined>(
    Object.entries({
      ...fields,
      type: type && REQUEST_TYPE_LABELS[language][type],
      propertyType: propertyType && PROPERTY_TYPE_LABELS[language][propertyType],
      clientPhone: clientPhone && formatPhone(clientPhone),
      budget: budget ? formatRoubles(budget) : '',
      rooms: rooms && formatRoomOptions(rooms, language),
      districtIds: districtIds && getDistrictNames(districtIds).join(', '),
      followUpAt: followUpAt && `${formatOwnDate(followUpAt, language)}, ${formatTime(followUpAt)}`,
    }),
  );
  return Object.entries(FIELD_LABELS[language])
    .filter(([field]) => field in fields)
    .map(([field, label]) => ({ label, text: texts.get(field) ?? '' }));
}

function formatLines(descriptions: ChangeDescription[]): string {
  return descriptions.map(({ label, text }) => `${label}: ${text || '—'}`).join('\n');
}

function formatChangeText(change: RequestChange, context: DescriptionContext): string {
  const { language } = context;
  switch (change.kind) {
    case 'create':
      return formatLines(describeFields(change.input, context).filter(({ text }) => text !== ''));
    case 'edit':
      return formatLines(describeFields(change.input.changes, context));
    case 'comment':
      return change.input.text;
    case 'postpone':
      return formatOwnDate(change.input.date, language);
    case 'refuse':
      return formatRefuseReason(
        { refuseReason: change.input.reason, refuseNote: change.input.note },
        language,
      );
    default:
      return '';
  }
}

export function describeRequestChange(change: RequestChange, context: DescriptionContext): ChangeDescription {
  return { label: CHANGE_LABELS[context.language][change.kind], text: formatChangeText(change, context) };
}

export function describeRequestConflict(
  { field, losingValue }: FieldConflict,
  context: DescriptionContext,
): ChangeDescription {
  const { language } = context;
  const labels = CHANGE_LABELS[language];
  if (field === 'postponedUntil') {
    return typeof losingValue === 'string'
      ? { label: labels.postpone, text: formatOwnDate(losingValue, language) }
      : { label: labels.resume, text: '' };
  }
  const [description] = describeFields(partialFieldsSchema.assert({ [field]: losingValue }), context);
  return description ?? { label: labels.edit, text: '' };
}
