import { MAX_MEDIA_COUNTS } from '@realtor/domain/media/image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormHeading } from '../../ui/form-heading.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { MediaGrid, type ScrollableRef } from './media-grid.tsx';
import { type MediaSubject, useMediaItems } from './use-media-items.ts';

type SectionProps = Omit<MediaSubject, 'kind'>;

export const PhotoSection = observer(function PhotoSection({
  scrollableRef,
  ...props
}: SectionProps & { scrollableRef: ScrollableRef }): ReactNode {
  const { t } = useTranslation('myProperties');
  const subject: MediaSubject = { ...props, kind: 'photo' };
  const media = useMediaItems(subject);
  const count = t('media.count', { imageCount: media.items.length, maxCount: MAX_MEDIA_COUNTS.photo });
  const note = media.movableCount > 1 ? `${count} · ${t('media.reorderHint')}` : count;
  return (
    <>
      <FormHeading title={t('media.photo.title')} note={note} />
      <MediaGrid subject={subject} media={media} scrollableRef={scrollableRef} />
    </>
  );
});

/** A row that unfolds into the grid. It starts unfolded when a plan is waiting or has failed. */
export const PlanSection = observer(function PlanSection(props: SectionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('myProperties');
  const subject: MediaSubject = { ...props, kind: 'plan' };
  const media = useMediaItems(subject);
  const [isExpanded, setIsExpanded] = useState(media.items.some(({ upload }) => upload));
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        <Photo image={media.items[0]} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('media.plan.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('media.count', { imageCount: media.items.length, maxCount: MAX_MEDIA_COUNTS.plan })}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && <MediaGrid subject={subject} media={media} />}
    </>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 68, height: 52, borderRadius: RADII.badge },
  texts: { flex: 1 },
}));
