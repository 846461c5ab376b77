import { formatPhone } from '@realtor/domain/formats/phone';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavouriteButton } from '../../features/staff/favourite-button.tsx';
import { staffCollection } from '../../features/staff/staff-collection.ts';
import { useRecord } from '../../offline/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { CacheContent } from '../../ui/cache-content.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useExternalApps } from '../../ui/use-external-apps.ts';

export function ContactScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: member, status } = useRecord(staffCollection, id);
  return (
    <Screen>
      <Header title={t('contact')}>{member && <FavouriteButton member={member} />}</Header>
      {member ? (
        <ContactDetails member={member} />
      ) : (
        <CacheContent status={status} skeleton={<CardListSkeleton cardCount={2} />}>
          <NotFoundState message={t('contactNotFound')} />
        </CacheContent>
      )}
    </Screen>
  );
}

function ContactDetails({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const { callPhone, composeEmail } = useExternalApps();
  return (
    <ScrollContent
      footer={<Button icon={Phone} label={t('common:call')} onPress={() => callPhone(member.phone)} />}
    >
      <View style={styles.identity}>
        <Avatar fullName={member.fullName} avatarUrl={member.avatarUrl} size={96} />
        <Text role="heading" variant="title" style={styles.name}>
          {member.fullName}
        </Text>
        <Text color="textSecondary">{member.position}</Text>
      </View>
      <RowGroup>
        <ValueRow label={t('department')} value={member.department} />
        <ValueRow label={t('phone')} value={formatPhone(member.phone)} />
        <ValueRow label={t('email')} value={member.email} />
      </RowGroup>
      <Button
        variant="secondary"
        icon={Mail}
        label={t('writeEmail')}
        onPress={() => composeEmail(member.email)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md, textAlign: 'center' },
});
