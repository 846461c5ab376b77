import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/failures.ts';
import { requestsCollection } from '../../features/client-requests/requests-collection.ts';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { ClientEmailSheet } from '../../features/selections/client-email-sheet.tsx';
import type { DraftId } from '../../features/selections/draft-store.ts';
import { SendButtons } from '../../features/selections/send-buttons.tsx';
import type { SendMethod } from '../../features/selections/send-draft.ts';
import { useDraftLimitError } from '../../features/selections/use-draft-limit-error.ts';
import type { DraftSending } from '../../features/selections/use-send-draft.ts';
import { useOffline } from '../../offline/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/field.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';

/** The send buttons, the reason why sending failed, and the question for a missing e-mail address. */
export function SendFooter({ draftId, sending }: { draftId: DraftId; sending: DraftSending }): ReactNode {
  const { t } = useTranslation('selections');
  const { translateError } = useErrorText();
  const { request } = useRequest(draftId);
  const offline = useOffline();
  const limitError = useDraftLimitError(draftId);
  const [isClientMissing, setIsClientMissing] = useState(false);
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const [isEmailSaved, setIsEmailSaved] = useState(false);

  function send(method: SendMethod): void {
    setIsClientMissing(method === 'email' && !request);
    if (method !== 'email' || request?.clientEmail) {
      sending.mutate(method);
    } else if (request) {
      setIsEmailSheetOpen(true);
    }
  }

  async function saveEmail(id: string, clientEmail: string): Promise<void> {
    const input = { id, changes: { clientEmail }, previous: { clientEmail: request?.clientEmail ?? null } };
    await offline.enqueue(requestsCollection, { kind: 'edit', recordId: id, input });
    setIsEmailSaved(true);
  }

  // A sent selection closes this screen, which on iOS must not happen under an open sheet.
  function finishClosingSheet(): void {
    setIsEmailSheetOpen(false);
    setIsEmailSaved(false);
    if (isEmailSaved) {
      sending.mutate('email');
    }
  }

  const sendError = sending.error && t('send.failed', { reason: translateError(sending.error) });
  const errorText = limitError ?? (isClientMissing ? t('send.clientMissing') : sendError);
  return (
    <>
      {errorText ? <InlineError text={errorText} /> : null}
      {getErrorCode(sending.error) === 'mail_recipient_refused' && (
        <Button
          variant="muted"
          isCompact
          label={t('email.change')}
          onPress={() => setIsEmailSheetOpen(true)}
        />
      )}
      <SendButtons
        busyMethod={sending.isPending ? sending.variables : null}
        isDisabled={limitError !== null}
        onSend={send}
      />
      {request && (
        <ClientEmailSheet
          isOpen={isEmailSheetOpen && !isEmailSaved}
          onClose={finishClosingSheet}
          clientName={request.clientName}
          currentEmail={request.clientEmail}
          onSubmit={(email) => saveEmail(request.id, email)}
        />
      )}
    </>
  );
}
