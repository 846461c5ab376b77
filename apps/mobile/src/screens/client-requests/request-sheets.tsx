import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostponeForm } from '../../features/client-requests/postpone-form.tsx';
import { RefuseForm } from '../../features/client-requests/refuse-form.tsx';
import { useClosureWarning } from '../../features/client-requests/use-closure-warning.ts';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { type FormSheetName, useMenuActions } from './use-menu-actions.ts';

export type SheetName = 'menu' | FormSheetName;

interface RequestSheetsProps {
  request: ClientRequest;
  openSheet: SheetName | null;
  onChange: (sheet: SheetName | null) => void;
}

/** The menu of a request, and the sheets that it leads to. */
export function RequestSheets({ request, openSheet, onChange }: RequestSheetsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const actions = useMenuActions(request, onChange);
  const refusalWarning = useClosureWarning(request, 'refuse');
  const closeSheet = (): void => onChange(null);

  function getSheetProps(name: FormSheetName) {
    return {
      isOpen: openSheet === name,
      onClose: closeSheet,
      title: t(`${name}.title`),
    };
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={request.clientName}
        actions={actions}
      />
      <Sheet {...getSheetProps('postpone')} subtitle={t('postpone.subtitle')}>
        <PostponeForm request={request} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('refuse')} subtitle={refusalWarning}>
        <RefuseForm requestId={request.id} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
