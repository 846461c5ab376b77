import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { isListingAvailable, type Selection, type SelectionItem } from '@realtor/domain/selections/selection';
import type { Showing } from '@realtor/domain/showings/showing';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';
import { LinkActions } from './link-actions.tsx';
import { ListingMarkBadge } from './listing-mark-badge.tsx';
import { openNewShowing, openProperty } from './navigation.ts';
import { SelectedPropertyRow } from './selected-property-row.tsx';

const COLLAPSED_ITEM_COUNT = 5;

type UpcomingShowing = Pick<Showing, 'id' | 'requestId' | 'propertyId' | 'startsAt'>;

interface SelectionCardProps {
  selection: Selection;
  /** For a list that mixes clients. */
  clientName?: string;
  /** All of the user's showings that have not started, the nearest first. */
  upcomingShowings: UpcomingShowing[];
  canBookShowing: boolean;
  canManageLink: boolean;
}

/** A sent selection with the client's reactions. */
export function SelectionCard({
  selection,
  clientName,
  upcomingShowings,
  canBookShowing,
  canManageLink,
}: SelectionCardProps): ReactNode {
  const { t } = useTranslation('selections');
  const [isExpanded, setIsExpanded] = useState(false);
  const items = selection.items.filter(
    (item, index) => isExpanded || index < COLLAPSED_ITEM_COUNT || item.reactedAt !== null,
  );
  const hiddenCount = selection.items.length - items.length;
  const clientShowings = upcomingShowings.filter(({ requestId }) => requestId === selection.requestId);
  return (
    <RowGroup>
      <CardHeader selection={selection} clientName={clientName} />
      {items.map((item) => (
        <ItemRow
          key={item.property.id}
          item={item}
          requestId={selection.requestId}
          showing={clientShowings.find(({ propertyId }) => propertyId === item.property.id)}
          canBookShowing={canBookShowing}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('card.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {canManageLink && selection.revokedAt === null && <LinkActions selection={selection} />}
    </RowGroup>
  );
}

function CardHeader({
  selection,
  clientName,
}: Pick<SelectionCardProps, 'selection' | 'clientName'>): ReactNode {
  const { t } = useTranslation('selections');
  const { channel, sentAt, createdAt, revokedAt } = selection;
  const time = formatDayAndTime(sentAt ?? createdAt, useNow(), useLanguage());
  const status = t(`card.statuses.${sentAt === null ? 'unsent' : channel}`);
  return (
    <ListRow
      leading={<IconTile icon={channel === 'email' ? Mail : Share} tone={revokedAt ? 'neutral' : 'accent'} />}
      title={clientName ?? status}
      subtitle={clientName ? `${status} · ${time}` : time}
      detail={revokedAt !== null && <Badge label={t('card.revoked')} />}
    />
  );
}

interface ItemRowProps {
  item: SelectionItem;
  requestId: string | null;
  showing: UpcomingShowing | undefined;
  canBookShowing: boolean;
}

function ItemRow({
  item: { property, reaction, note },
  requestId,
  showing,
  canBookShowing,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('selections');
  const language = useLanguage();
  const now = useNow();
  return (
    <>
      <SelectedPropertyRow
        property={property}
        onPress={() => openProperty(property.id, requestId)}
        badge={<ListingMarkBadge mark={reaction} />}
      />
      {note !== '' && (
        <View style={[styles.inset, styles.note]}>
          <Text selectable>{t('card.note', { note })}</Text>
        </View>
      )}
      {showing && (
        <Button
          variant="muted"
          isCompact
          icon={CalendarCheck}
          label={t('card.showingBooked', { time: formatDayAndTime(showing.startsAt, now, language) })}
          onPress={() => router.push(`/showings/${showing.id}`)}
          style={styles.inset}
        />
      )}
      {!showing && canBookShowing && reaction === 'liked' && isListingAvailable(property) && (
        <Button
          variant="secondary"
          isCompact
          icon={CalendarPlus}
          label={t('card.bookShowing')}
          onPress={() => openNewShowing(property.id, requestId)}
          style={styles.inset}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  inset: { marginHorizontal: SPACING.lg, marginBottom: 10 },
  note: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
}));
