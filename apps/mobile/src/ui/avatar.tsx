import { formatInitials } from '@realtor/domain/formats/initials';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { RADII, TONES } from './tokens.ts';

const AVATAR_TONES = [TONES.accent, TONES.success, TONES.warning, TONES.danger];

interface AvatarProps {
  fullName: string;
  avatarUrl?: string | null;
  size?: number;
}

/** The initials stay under the picture, so they show while it loads and when it fails. */
export function Avatar({ fullName, avatarUrl, size = 44 }: AvatarProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = AVATAR_TONES[fullName.length % AVATAR_TONES.length] ?? TONES.accent;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size }}
      >
        {formatInitials(fullName)}
      </Text>
      {avatarUrl ? (
        <Image source={avatarUrl} recyclingKey={avatarUrl} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
