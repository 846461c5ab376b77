import type { PropertyCard, PropertyStatus } from '@realtor/domain/properties/property';
import { formatPropertyStatus } from '@realtor/domain/properties/property-labels';
import type { ReactNode } from 'react';
import { Badge } from './badge.tsx';
import type { Tone } from './tokens.ts';
import { useLanguage } from './use-language.ts';

const STATUS_TONES: Record<PropertyStatus, Tone> = {
  active: 'success',
  reserved: 'warning',
  sold: 'neutral',
  archived: 'neutral',
};

export function PropertyStatusBadge({
  property,
}: {
  property: Pick<PropertyCard, 'status' | 'dealType'>;
}): ReactNode {
  return <Badge label={formatPropertyStatus(property, useLanguage())} tone={STATUS_TONES[property.status]} />;
}
