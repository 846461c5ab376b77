import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { BareInput } from './bare-input.tsx';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, RADII, SPACING } from './tokens.ts';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the field's accessible label. */
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ placeholder, value, onChange, style }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon={X} variant="subtle" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
