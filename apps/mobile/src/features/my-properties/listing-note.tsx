import type { PropertyCard } from '@realtor/domain/properties/property';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { type ColorName, SPACING } from '../../ui/tokens.ts';

/** Says what the images of a listing still need, if anything. */
export const ListingNote = observer(function ListingNote({
  property,
}: {
  property: PropertyCard;
}): ReactNode {
  const { t } = useTranslation('myProperties');
  const { photo, plan } = useUploadQueues();
  const uploads = [...photo.getUploads(property.id), ...plan.getUploads(property.id)];
  const failedCount = uploads.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) {
    return <Note icon={CircleAlert} color="danger" text={t('notes.failed', { imageCount: failedCount })} />;
  }
  if (uploads.length > 0) {
    return <Note icon={Upload} color="accent" text={t('notes.uploading', { imageCount: uploads.length })} />;
  }
  if (property.photoCount === 0 && property.status === 'active') {
    return <Note icon={Camera} color="warning" text={t('notes.noPhotos')} />;
  }
  return null;
});

function Note({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: SPACING.md, paddingTop: 0 },
  text: { flex: 1 },
});
