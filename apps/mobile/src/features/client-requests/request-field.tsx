import { isRequestClosed, type RequestType } from '@realtor/domain/client-requests/client-request';
import { formatClientLabel, formatRequestCriteria } from '@realtor/domain/client-requests/request-formats';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CacheContent } from '../../ui/cache-content.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { useRequest, useRequests } from './use-requests.ts';

interface RequestChoice {
  /** A request id. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Offers "No client". */
  isOptional?: boolean;
  /** Offers only requests of these types. */
  types?: readonly RequestType[];
}

interface RequestFieldProps extends RequestChoice {
  label: string;
  error?: string;
  hint?: string;
  /** A line below the chosen client's name. */
  detail?: string;
}

/** Picks one of the user's open requests. It works offline. */
export function RequestField({
  label,
  error,
  hint,
  detail,
  onChange,
  ...choice
}: RequestFieldProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { request } = useRequest(choice.value);
  const [isOpen, setIsOpen] = useState(false);
  const [opensRequestForm, setOpensRequestForm] = useState(false);

  function pickRequest(requestId: string | null): void {
    onChange(requestId);
    setIsOpen(false);
  }

  function finishClosing(): void {
    setIsOpen(false);
    setOpensRequestForm(false);
    if (opensRequestForm) {
      router.push('/requests/new');
    }
  }

  return (
    <>
      <PickerField
        label={label}
        icon={UserRound}
        detail={detail}
        valueText={request && formatClientLabel(request)}
        placeholder={t(choice.isOptional ? 'picker.none' : 'picker.title')}
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isTall isOpen={isOpen && !opensRequestForm} onClose={finishClosing} title={t('picker.title')}>
        <RequestOptions {...choice} onChange={pickRequest} onCreate={() => setOpensRequestForm(true)} />
      </Sheet>
    </>
  );
}

function RequestOptions({
  value,
  onChange,
  isOptional,
  types,
  onCreate,
}: RequestChoice & { onCreate: () => void }): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const { requests, status } = useRequests(query);
  const options = requests.filter(
    (request) => !isRequestClosed(request) && (types?.includes(request.type) ?? true),
  );

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('list.search')} value={query} onChange={setQuery} />
        {isOptional && query === '' && (
          <RowGroup>
            <OptionRow label={t('picker.none')} isSelected={value === null} onPress={() => onChange(null)} />
          </RowGroup>
        )}
      </Toolbar>
      {options.length > 0 && (
        <List
          data={options}
          isGrouped
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <OptionRow
              label={formatClientLabel(item)}
              subtitle={`${REQUEST_TYPE_LABELS[language][item.type]} · ${formatRequestCriteria(item, [], language)}`}
              isSelected={item.id === value}
              onPress={() => onChange(item.id)}
            />
          )}
        />
      )}
      {options.length === 0 && (
        <CacheContent status={status} offlineMessage={t('list.notDownloaded')}>
          {query.trim() === '' ? (
            <EmptyState
              icon={UserRound}
              tone="neutral"
              title={t('picker.emptyTitle')}
              message={t('picker.emptyMessage')}
              action={{ label: t('list.emptyAction'), onPress: onCreate }}
            />
          ) : (
            <NoResultsState action={{ label: t('common:clearSearch'), onPress: () => setQuery('') }} />
          )}
        </CacheContent>
      )}
    </>
  );
}
