import type { PropertyCard } from '@realtor/domain/properties/property';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { IconText } from '../../ui/icon-text.tsx';
import { SPACING } from '../../ui/tokens.ts';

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
    return (
      <IconText
        icon={CircleAlert}
        color="danger"
        text={t('notes.failed', { count: failedCount })}
        style={styles.note}
      />
    );
  }
  if (uploads.length > 0) {
    return (
      <IconText
        icon={Upload}
        color="accent"
        text={t('notes.uploading', { count: uploads.length })}
        style={styles.note}
      />
    );
  }
  if (property.photoCount === 0 && property.status === 'active') {
    return <IconText icon={Camera} color="warning" text={t('notes.noPhotos')} style={styles.note} />;
  }
  return null;
});

const styles = StyleSheet.create({ note: { padding: SPACING.md, paddingTop: 0 } });
