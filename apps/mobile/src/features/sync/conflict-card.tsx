import GitMerge from 'lucide-react-native/icons/git-merge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DescriptionContext } from '../../offline/collection-definition.ts';
import type { ConflictReport } from '../../offline/conflict-log.ts';
import { useOffline } from '../../offline/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { ChangeCard } from './change-card.tsx';

/** Shows the values that a later edit replaced. */
export function ConflictCard({
  report,
  context,
}: {
  report: ConflictReport;
  context: DescriptionContext;
}): ReactNode {
  const { t } = useTranslation('sync');

  const offline = useOffline();
  const { definition } = offline.getStoreByName(report.collection);
  const descriptions = report.conflicts.flatMap(
    (conflict) => definition.mutations?.describeConflict?.(conflict, context) ?? [],
  );
  const lines = descriptions.map(({ label, text }) =>
    descriptions.length > 1 ? `${label}: ${text || '—'}` : text,
  );
  const text = lines.join('\n');
  const [winner = 'mixed', otherWinner] = new Set(report.conflicts.map((conflict) => conflict.winner));
  const outcome = t(`conflict.outcome.${otherWinner ? 'mixed' : winner}`);

  return (
    <ChangeCard
      title={report.title}
      label={descriptions.map(({ label }) => label).join(', ')}
      createdAt={report.createdAt}
      mark={<Badge label={t('conflict.mark')} icon={GitMerge} />}
      explanation={
        <Text color="textSecondary">{text ? `${outcome} ${t('conflict.replacedText')}` : outcome}</Text>
      }
      text={text}
      actions={[
        {
          label: t('conflict.dismiss'),
          variant: 'muted',
          run: () => offline.conflictLog.dismiss(report.mutationId),
        },
      ]}
    />
  );
}
