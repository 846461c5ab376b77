import type { SelectedProperty } from '@realtor/domain/selections/selection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../../ui/photo.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII } from '../../ui/tokens.ts';

const MAX_PHOTO_COUNT = 3;
const OVERLAP = 16;

/** Overlapping thumbnails of the last listings in `properties`. */
export function PhotoStack({ properties }: { properties: SelectedProperty[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {properties.slice(-MAX_PHOTO_COUNT).map(({ id, photo }) => (
        <Photo key={id} image={photo} style={styles.photo} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  photo: {
    width: 44,
    height: 44,
    marginLeft: -OVERLAP,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
