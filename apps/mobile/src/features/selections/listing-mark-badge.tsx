import type { ListingMark } from '@realtor/domain/selections/listing-marks';
import Heart from 'lucide-react-native/icons/heart';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';

const APPEARANCES = {
  sent: { tone: 'accent', icon: Send },
  liked: { tone: 'success', icon: Heart },
  declined: { tone: 'danger', icon: X },
} as const;

export function ListingMarkBadge({ mark }: { mark: ListingMark | null | undefined }): ReactNode {
  const { t } = useTranslation('selections');
  return mark ? <Badge label={t(`marks.${mark}`)} {...APPEARANCES[mark]} /> : null;
}
