import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../offline/mutation-queue.ts';
import { Badge } from './badge.tsx';

const APPEARANCES = {
  pending: { tone: 'warning', icon: Clock },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

/** Marks a change that has not reached the server. Draws nothing for null. Place it in a row. */
export function SyncMark({ state }: { state: SyncState | null }): ReactNode {
  const { t } = useTranslation();
  return state && <Badge label={t(`syncMark.${state}`)} {...APPEARANCES[state]} />;
}
