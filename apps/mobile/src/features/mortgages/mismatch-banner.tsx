import type { Mismatch } from '@realtor/domain/mortgages/program-matching';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { useMismatchText } from './use-mismatch-text.ts';

export function MismatchBanner({ mismatches }: { mismatches: Mismatch[] }): ReactNode {
  const text = useMismatchText(mismatches);
  return mismatches.length > 0 ? <Banner icon={TriangleAlert} text={text} /> : null;
}
