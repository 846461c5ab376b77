import type { StaffMember } from '@realtor/domain/staff/staff-member';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { AgentOptions } from './agent-options.tsx';

/** One agent, everyone who has left, or null for anyone. */
export type OwnerChoice = StaffMember | 'formerStaff' | null;

export function OwnerChips({
  value,
  onChange,
}: {
  value: OwnerChoice;
  onChange: (owner: OwnerChoice) => void;
}): ReactNode {
  const { t } = useTranslation('clientRequests');
  const [isOpen, setIsOpen] = useState(false);
  const agent = value === 'formerStaff' ? null : value;
  return (
    <>
      <ChipRow label={t('fields.owner')}>
        <Chip
          icon={agent ? X : UserRound}
          label={agent?.fullName ?? t('agency.anyAgent')}
          isSelected={agent !== null}
          onPress={() => (agent ? onChange(null) : setIsOpen(true))}
        />
        <Chip
          role="checkbox"
          label={t('agency.formerStaff')}
          isSelected={value === 'formerStaff'}
          onPress={() => onChange(value === 'formerStaff' ? null : 'formerStaff')}
        />
      </ChipRow>
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('fields.owner')}>
        <AgentOptions
          selectedId={agent?.id}
          onSelect={(pickedAgent) => {
            onChange(pickedAgent);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
