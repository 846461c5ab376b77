import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/button.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { IconTile } from '../ui/icon-tile.tsx';
import { Text } from '../ui/text.tsx';
import { ROW_LEADING_SIZE, SPACING } from '../ui/tokens.ts';
import { useErrorText } from '../ui/use-error-text.ts';
import { canRetryUpload } from './file-errors.ts';
import { UploadProgress } from './upload-progress.tsx';

interface UploadRowProps {
  name: string;
  /** The sent fraction, from 0 to 1. */
  progress: number;
  /** Null while the upload runs. */
  errorCode: string | null;
  onRetry: () => void;
  onRemove: () => void;
}

/** A running or failed upload, as a row of a `RowGroup`. */
export function UploadRow({ name, progress, errorCode, onRetry, onRemove }: UploadRowProps): ReactNode {
  const { t } = useTranslation('uploads');
  const { translateCode } = useErrorText();
  const hasFailed = errorCode !== null;
  return (
    <View style={styles.row}>
      <IconTile
        icon={hasFailed ? CircleAlert : Upload}
        tone={hasFailed ? 'danger' : 'neutral'}
        size={ROW_LEADING_SIZE}
      />
      <View style={styles.details}>
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        {hasFailed ? (
          <Text role="alert" variant="caption" color="danger">
            {translateCode(errorCode)}
          </Text>
        ) : (
          <UploadProgress fraction={progress} />
        )}
        {hasFailed && canRetryUpload(errorCode) && (
          <Button
            isCompact
            variant="secondary"
            icon={RotateCw}
            label={t('retry')}
            onPress={onRetry}
            style={styles.retry}
          />
        )}
      </View>
      <IconButton icon={X} variant="subtle" label={t('removeNamed', { name })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.lg, padding: SPACING.md },
  details: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  retry: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
