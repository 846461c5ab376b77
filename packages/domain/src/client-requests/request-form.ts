import { type } from 'arktype';
import { formatPhone } from '../formats/phone.ts';
import { FIELDS_BY_PROPERTY_TYPE } from '../properties/property.ts';
import { emailSchema } from '../validation/field-schemas.ts';
import { isSearchRequest, type RequestHeader } from './client-request.ts';
import { requestFieldsSchema } from './request-fields.ts';

const optionalEmailSchema = type('string').pipe(
  (text) => (text.trim() === '' ? null : text),
  emailSchema.or('null'),
);

export const requestFormSchema = requestFieldsSchema
  .omit('followUpAt', 'followUpText')
  .merge({ clientEmail: optionalEmailSchema });

export type RequestFormValues = typeof requestFormSchema.inferIn;
export type RequestFormFields = typeof requestFormSchema.infer;

export const BLANK_REQUEST_FORM: RequestFormValues = {
  type: 'buy',
  propertyType: 'flat',
  clientName: '',
  clientPhone: '',
  clientEmail: '',
  budget: null,
  rooms: [],
  districtIds: [],
  address: '',
  notes: '',
};

export function createRequestFormValues(request: RequestHeader): RequestFormValues {
  const { type: requestType, propertyType, clientName, budget, rooms, districtIds, address, notes } = request;
  return {
    type: requestType,
    propertyType,
    clientName,
    clientPhone: formatPhone(request.clientPhone),
    clientEmail: request.clientEmail ?? '',
    budget,
    rooms,
    districtIds,
    address,
    notes,
  };
}

/** Drops the values that the form hides for the chosen types. A client's own property has one district and room count. */
export function removeHiddenValues<
  Fields extends Pick<RequestHeader, 'type' | 'propertyType' | 'rooms' | 'districtIds' | 'address'>,
>(fields: Fields): Fields {
  const rooms = FIELDS_BY_PROPERTY_TYPE[fields.propertyType].rooms ? fields.rooms : [];
  return isSearchRequest(fields)
    ? { ...fields, rooms, address: '' }
    : { ...fields, rooms: rooms.slice(0, 1), districtIds: fields.districtIds.slice(0, 1) };
}
