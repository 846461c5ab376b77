import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../date-time-picker.ts';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** A dialog on Android; an inline calendar or wheel on iOS. */
export function NativeDateTimePicker({
  mode,
  value,
  locale,
  accentColor,
  isDark,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  // The iOS wheel reports every step, so it stays open until its field is pressed again.
  const isWheel = Platform.OS === 'ios' && mode === 'time';
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      is24Hour
      locale={locale}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onChange(date);
        if (!isWheel) {
          onClose();
        }
      }}
    />
  );
}
