import { type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { BottomBar } from './bottom-bar.tsx';
import { useBottomInset } from './insets.ts';
import { SPACING } from './tokens.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

interface ScrollContentProps {
  children: ReactNode;
  /** The content of the bottom bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The body of every form and detail screen. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({
  children,
  footer,
  onRefresh,
  onScroll,
  contentStyle,
  ref,
}: ScrollContentProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const hasFooter = Boolean(footer);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (hasFooter ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
