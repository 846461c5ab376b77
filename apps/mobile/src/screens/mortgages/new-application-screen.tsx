import { createLoan } from '@realtor/domain/mortgages/loan-terms';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { findMismatches } from '@realtor/domain/mortgages/program-matching';
import {
  parseTermsParams,
  resolveTermsDraft,
  type TermsDraft,
  type TermsParams,
} from '@realtor/domain/mortgages/terms-draft';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { RequestField } from '../../features/client-requests/request-field.tsx';
import { useSubmitApplication } from '../../features/mortgages/application-mutations.ts';
import { MismatchBanner } from '../../features/mortgages/mismatch-banner.tsx';
import { QuoteCard } from '../../features/mortgages/quote-card.tsx';
import { TermsFields } from '../../features/mortgages/terms-fields.tsx';
import { usePrograms } from '../../features/mortgages/use-programs.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { MissingProgramScreen } from './missing-program-screen.tsx';

type Params = TermsParams & { programId: string; requestId?: string };

export function NewApplicationScreen(): ReactNode {
  const { t } = useTranslation('mortgages');
  const { programId, requestId = null, ...params } = useLocalSearchParams<Params>();
  const program = usePrograms().programs.find(({ id }) => id === programId);
  if (!program) {
    return <MissingProgramScreen title={t('form.title')} />;
  }
  return (
    <Screen>
      <Header title={t('form.title')} subtitle={`${program.name} · ${program.bank}`} />
      <ApplicationForm program={program} defaultValues={{ requestId, draft: parseTermsParams(params) }} />
    </Screen>
  );
}

/** Back from the application leads to the request that the calculator was opened from, or else to the program. */
function openApplication(applicationId: string, originRequestId: string | null): void {
  const path = `/mortgage/applications/${applicationId}`;
  if (originRequestId === null) {
    router.replace(path);
  } else {
    router.dismissTo(`/requests/${originRequestId}`);
    router.push(path);
  }
}

interface ApplicationFormProps {
  program: MortgageProgram;
  defaultValues: { requestId: string | null; draft: TermsDraft };
}

function ApplicationForm({ program, defaultValues }: ApplicationFormProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const { createId } = useAdapters();
  const [id] = useState(createId);
  const { control, setValue, handleSubmit, formState } = useForm({ defaultValues });
  const [requestId, draft] = useWatch({ control, name: ['requestId', 'draft'] });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submission = useSubmitApplication();
  const { terms } = resolveTermsDraft(draft);
  const mismatches = terms ? findMismatches(program, terms) : [];

  function finishSubmission(): void {
    playSuccessHaptic();
    leaveScreen(() => openApplication(id, defaultValues.requestId));
  }

  const submit = handleSubmit(() => {
    if (requestId !== null && terms !== null) {
      const input = { id, requestId, programId: program.id, quotedRate: program.rate, ...terms };
      submission.mutate(input, { onSuccess: finishSubmission });
    }
  });

  return (
    <ScrollContent
      footer={
        <SubmitButton
          label={t('form.submit')}
          mutation={submission}
          isDisabled={mismatches.length > 0}
          onPress={submit}
        />
      }
    >
      <RequestField
        label={t('fields.client')}
        hint={t('form.documentsHint')}
        error={formState.isSubmitted && requestId === null ? t('form.chooseClient') : undefined}
        value={requestId}
        onChange={(value) => setValue('requestId', value, { shouldDirty: true })}
      />
      <TermsFields
        draft={draft}
        showsRequiredErrors={formState.isSubmitted}
        onChange={(value) => setValue('draft', value, { shouldDirty: true })}
      />
      <MismatchBanner mismatches={mismatches} />
      {terms && <QuoteCard loan={createLoan(terms, program.rate)} />}
    </ScrollContent>
  );
}
