import { formatFileSize } from '@realtor/domain/formats/file-size';
import { getInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { InternalFile } from '@realtor/domain/internal-requests/internal-request';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { useOpenFile } from '../../files/use-open-file.ts';
import { Icon } from '../../ui/icon.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { HEIGHTS, PHOTO_COLORS, RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';

const PREVIEW_ASPECT_RATIO = 3 / 2;

interface InternalFileTileProps {
  internalRequestId: string;
  file: InternalFile;
  label: string;
}

/** A source or result file, with a preview if it is an image. It opens in the phone's viewer. */
export function InternalFileTile({ internalRequestId, file, label }: InternalFileTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const language = useLanguage();
  const { api } = useUserScope();
  const isImage = file.mime !== 'application/pdf';

  async function fetchFreshUrl(): Promise<string> {
    const { sourceFile, resultFile } = await api.call(getInternalRequestEndpoint, { id: internalRequestId });
    return ([sourceFile, resultFile].find((candidate) => candidate?.id === file.id) ?? file).url;
  }
  const { openFile, isOpening } = useOpenFile({ ...file, contentType: file.mime, getUrl: fetchFreshUrl });

  return (
    <Touchable onPress={openFile} style={styles.tile}>
      {isImage && <Photo image={file} size="full" contentFit="contain" style={styles.preview} />}
      <View style={styles.caption}>
        <Icon icon={isImage ? ImageIcon : FileText} size={18} color="accent" />
        <Text variant="bodyMedium" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatFileSize(file.size, language)}
        </Text>
        {isOpening ? (
          <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
        ) : (
          <Icon icon={ExternalLink} size={18} color="textSecondary" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { overflow: 'hidden', borderRadius: RADII.field, borderWidth: 1, borderColor: colors.border },
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO, backgroundColor: PHOTO_COLORS.light },
  caption: {
    minHeight: HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
}));
