import { Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useProperty } from '../../features/properties/use-property.ts';
import { ZoomGallery } from '../../features/properties/zoom-gallery.tsx';
import { goBack } from '../../ui/go-back.ts';
import { PropertyFallback } from './property-fallback.tsx';

export function GalleryScreen(): ReactNode {
  const { id, imageId } = useLocalSearchParams<{ id: string; imageId?: string }>();
  const query = useProperty(id);
  const gallery = query.data?.gallery ?? [];
  if (gallery.length === 0) {
    return <PropertyFallback query={query} />;
  }
  const initialIndex = Math.max(
    gallery.findIndex((image) => image.id === imageId),
    0,
  );
  return (
    <>
      {/* Swipe back would take over the swipe to the previous image. */}
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      <StatusBar style="light" />
      <ZoomGallery gallery={gallery} initialIndex={initialIndex} onClose={goBack} />
    </>
  );
}
