import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEIGHTS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { PhotoLabel } from './photo-label.tsx';

const KINDS = ['photo', 'plan'] as const;

interface GalleryTabsProps {
  gallery: readonly GalleryImage[];
  index: number;
  onSelect: (index: number) => void;
}

/** Counts the photos and the plans, and jumps to the first of either. */
export function GalleryTabs({ gallery, index, onSelect }: GalleryTabsProps): ReactNode {
  const { t } = useTranslation('properties');
  return (
    <View role="tablist" style={styles.tabs}>
      {KINDS.map((kind) => {
        const total = gallery.filter((image) => image.kind === kind).length;
        const isSelected = gallery[index]?.kind === kind;
        return (
          total > 0 && (
            <Touchable
              key={kind}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(gallery.findIndex((image) => image.kind === kind))}
              style={styles.tab}
            >
              <PhotoLabel isLight={isSelected} text={t(`${kind}s`, { total })} style={styles.label} />
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: SPACING.sm },
  tab: { minHeight: HEIGHTS.touchTarget, justifyContent: 'center' },
  label: { paddingHorizontal: 10, paddingVertical: 6 },
});
