import { Image } from 'expo-image';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import buildingPhoto from '../../../assets/sign-in.jpg';
import { QueryProvider } from '../../api/query-provider.tsx';
import { useSession } from '../../features/auth/session-context.ts';
import { SignInForm } from '../../features/auth/sign-in-form.tsx';
import { Banner } from '../../ui/banner.tsx';
import { useFontScale } from '../../ui/font-scale.ts';
import { useBottomInset } from '../../ui/insets.ts';
import { Screen } from '../../ui/screen.tsx';
import { StatusBarScrim } from '../../ui/status-bar-scrim.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useIsDark } from '../../ui/theme.ts';
import { RADII, SPACING } from '../../ui/tokens.ts';

const PHOTO_HEIGHT_RATIO = 0.42;
/** The photo shrinks on a short screen to leave this height for the form, at the default text size. */
const MIN_FORM_HEIGHT = 460;
const MIN_PHOTO_HEIGHT = 120;
/** Keeps the password field and the button above the keyboard while the e-mail field has focus. */
const KEYBOARD_CLEARANCE = 170;

export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const session = useSession();
  const { height } = useWindowDimensions();
  const spareHeight = Math.max(height - MIN_FORM_HEIGHT * useFontScale(), MIN_PHOTO_HEIGHT);
  const photoHeight = Math.min(height * PHOTO_HEIGHT_RATIO, spareHeight);
  const bottomInset = useBottomInset();
  const isDark = useIsDark();
  return (
    <Screen isEdgeToEdge>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Image source={buildingPhoto} accessibilityLabel="" style={{ height: photoHeight }} />
        <View style={[styles.panel, { paddingBottom: bottomInset + SPACING.lg }]}>
          <View>
            <Text role="heading" variant="largeTitle">
              {t('title')}
            </Text>
            <Text color="textSecondary">{t('tagline')}</Text>
          </View>
          {session.expiredUser && <Banner icon={Info} tone="accent" text={t('expired')} />}
          {session.isDeactivated && <Banner icon={Info} tone="danger" text={t('deactivated')} />}
          <QueryProvider>
            <SignInForm />
          </QueryProvider>
        </View>
      </KeyboardAwareScrollView>
      {/* The photo's sky is too light for the dark theme's white status bar. */}
      {isDark && <StatusBarScrim />}
    </Screen>
  );
});

const useStyles = createStyles((colors) => ({
  panel: {
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
