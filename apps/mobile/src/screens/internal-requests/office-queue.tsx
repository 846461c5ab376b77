import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { InternalRequestList } from '../../features/internal-requests/internal-request-list.tsx';
import { useActiveInternalRequestCount } from '../../features/internal-requests/queries.ts';
import { ApplicationList } from '../../features/mortgages/application-list.tsx';
import { usePendingApplicationCount } from '../../features/mortgages/application-queries.ts';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { formatCountLabel } from '../../ui/count-label.ts';
import { Toolbar } from '../../ui/screen.tsx';

const BROKER_SECTIONS = ['applications', 'internal'] as const;

/** The work that office staff see in the Requests tab. */
export function OfficeQueue(): ReactNode {
  const { user } = useUserScope();
  return user.officeRole === 'broker' ? <BrokerQueue /> : <InternalRequestList />;
}

function BrokerQueue(): ReactNode {
  const { t } = useTranslation('internalRequests');
  const [openSection, setOpenSection] = useState<(typeof BROKER_SECTIONS)[number]>('applications');
  const counts = { applications: usePendingApplicationCount(), internal: useActiveInternalRequestCount() };
  return (
    <>
      <Toolbar>
        <ChipRow>
          {BROKER_SECTIONS.map((section) => (
            <Chip
              key={section}
              role="radio"
              label={formatCountLabel(t(`list.sections.${section}`), counts[section])}
              isSelected={section === openSection}
              onPress={() => setOpenSection(section)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      {openSection === 'applications' ? <ApplicationList /> : <InternalRequestList />}
    </>
  );
}
