import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` for a FlashList that can shrink. FlashList throws when a layout event reaches a handler
 * from before the shrink (https://github.com/Shopify/flash-list/issues/2291), so events go to the current handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
