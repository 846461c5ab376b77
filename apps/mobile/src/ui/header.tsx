import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from './go-back.ts';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { HEIGHTS, SPACING } from './tokens.ts';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, subtitle, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  // Both sides are as wide as the buttons at the end, which keeps the title centred.
  const [sideWidth, setSideWidth] = useState(HEIGHTS.touchTarget);
  return (
    <View style={styles.header}>
      <View style={{ width: sideWidth }}>
        <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.end} onLayout={(event) => setSideWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title, children }: Omit<HeaderProps, 'subtitle'>): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEIGHTS.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  end: { minWidth: HEIGHTS.touchTarget, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  title: { textAlign: 'center' },
  tabHeader: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  tabTitle: { flex: 1 },
});
