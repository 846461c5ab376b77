import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostponeForm } from '../../features/client-requests/postpone-form.tsx';
import { RefuseForm } from '../../features/client-requests/refuse-form.tsx';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { type FormSheetName, useMenuActions } from './use-menu-actions.ts';

export type SheetName = 'menu' | FormSheetName;

interface RequestSheetsProps {
  request: RequestHeader;
  openSheet: SheetName | null;
  onChange: (sheet: SheetName | null) => void;
}

/** The menu of a request, and the sheets that it leads to. */
export function RequestSheets({ request, openSheet, onChange }: RequestSheetsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const actions = useMenuActions(request, onChange);
  const closeSheet = (): void => onChange(null);

  function getSheetProps(name: FormSheetName) {
    return {
      isOpen: openSheet === name,
      onClose: closeSheet,
      title: t(`${name}.title`),
      subtitle: t(`${name}.subtitle`),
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
      <Sheet {...getSheetProps('postpone')}>
        <PostponeForm request={request} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('refuse')}>
        <RefuseForm requestId={request.id} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
