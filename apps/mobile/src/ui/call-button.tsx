import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button.tsx';
import { useExternalApps } from './use-external-apps.ts';

/** `label` names who is called, for screen readers. */
export function CallButton({ label, phone }: { label: string; phone: string }): ReactNode {
  const { callPhone } = useExternalApps();
  return <IconButton variant="secondary" icon={Phone} label={label} onPress={() => callPhone(phone)} />;
}
