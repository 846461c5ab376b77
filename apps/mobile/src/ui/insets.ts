import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEIGHTS } from './tokens.ts';

export const HasTabBarContext = createContext(false);

/** The part of the home-indicator inset that a screen must leave free itself. The tab bar covers all of it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasTabBarContext) ? 0 : bottom;
}

/** The height below a screen's content that the keyboard covers first. */
export function useBottomChromeHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasTabBarContext) ? bottom + HEIGHTS.tabBar : bottom;
}
