import { formatDay, formatTime } from '@realtor/domain/formats/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAdapters } from '../adapters/adapters.ts';
import { PickerField } from './picker-field.tsx';
import { useColors, useIsDark } from './theme.ts';
import { useLanguage } from './use-language.ts';
import { useNow } from './use-now.ts';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
  error?: string;
  hint?: string;
}

/** Opens the native picker. On iOS that unfolds below the field, so give the field the full width. */
export function DateTimeField({ label, mode, value, onChange, error, hint }: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const colors = useColors();
  const isDark = useIsDark();
  const [isOpen, setIsOpen] = useState(false);

  function formatValue(date: Date): string {
    return mode === 'date' ? formatDay(date.toISOString(), now, language) : formatTime(date.toISOString());
  }

  function togglePicker(): void {
    // An inline picker opens on today, and reports no change when the user leaves it there.
    // Android's dialog reports its value on OK, and must change nothing on Cancel.
    if (!isOpen && value === null && Platform.OS !== 'android') {
      onChange(now);
    }
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <PickerField
        label={label}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value && formatValue(value)}
        placeholder={t('choose')}
        error={error}
        hint={hint}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? now}
          locale={language}
          accentColor={colors.accent}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
