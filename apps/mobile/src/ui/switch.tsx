import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useColors } from './theme.ts';
import { PHOTO_COLORS } from './tokens.ts';

export function Switch({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const colors = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={PHOTO_COLORS.light}
      trackColor={{ false: colors.border, true: colors.accent }}
    />
  );
}
