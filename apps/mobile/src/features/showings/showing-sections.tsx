import { formatPhone } from '@realtor/domain/formats/phone';
import type { DoorContact, Showing, ShowingClient } from '@realtor/domain/showings/showing';
import { formatShowingClient } from '@realtor/domain/showings/showing-labels';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar.tsx';
import { CallButton } from '../../ui/call-button.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

export function ClientSection({
  client,
  requestId,
}: { client: ShowingClient } & Pick<Showing, 'requestId'>): ReactNode {
  const { t } = useTranslation('showings');
  return (
    <Section title={t('detail.client')}>
      <RowGroup>
        <ListRow
          title={formatShowingClient(client)}
          subtitle={formatPhone(client.phone)}
          leading={<Avatar fullName={client.name} size={ROW_LEADING_SIZE} />}
          action={<CallButton label={t('detail.callName', { name: client.name })} phone={client.phone} />}
          onPress={() => router.push(`/requests/${requestId}`)}
        />
      </RowGroup>
    </Section>
  );
}

export function DoorSection({ contact }: { contact: DoorContact }): ReactNode {
  const { t } = useTranslation('showings');
  if (contact.kind === 'seller' && contact.phone === null && contact.accessNotes === '') {
    return null;
  }
  return (
    <Section title={t('detail.door')}>
      <RowGroup>
        {contact.kind === 'agent' && (
          <ListRow
            title={contact.name}
            subtitle={`${t('detail.listingAgent')} · ${formatPhone(contact.phone)}`}
            leading={<Avatar fullName={contact.name} size={ROW_LEADING_SIZE} />}
            action={<CallButton label={t('detail.callName', { name: contact.name })} phone={contact.phone} />}
          />
        )}
        {contact.kind === 'seller' && contact.phone !== null && (
          <ListRow
            title={t('detail.seller')}
            subtitle={formatPhone(contact.phone)}
            leading={<IconTile icon={UserRound} tone="neutral" size={ROW_LEADING_SIZE} />}
            action={
              <CallButton label={t('detail.callName', { name: t('detail.seller') })} phone={contact.phone} />
            }
          />
        )}
        {contact.kind === 'seller' && contact.accessNotes !== '' && (
          <ListRow
            title={contact.accessNotes}
            subtitle={t('detail.accessNotes')}
            leading={<IconTile icon={KeyRound} tone="neutral" size={ROW_LEADING_SIZE} />}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function NoteSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    text !== '' && (
      <Section title={title}>
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      </Section>
    )
  );
}
