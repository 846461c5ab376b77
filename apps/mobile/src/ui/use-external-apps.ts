import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAdapters } from '../adapters/adapters.ts';
import { showErrorToast } from './toast.tsx';

interface ExternalApps {
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
  openMap: (address: string) => void;
  openRoute: (address: string) => void;
  openUrl: (url: string) => void;
}

/** Hands a phone number, an address or a link to the app that the user has for it. */
export function useExternalApps(): ExternalApps {
  const { linking } = useAdapters();
  const { t } = useTranslation();

  function openUrl(url: string): void {
    linking.openUrl(url).catch(() => showErrorToast(t('noAppForLink')));
  }

  // Android has no directions scheme that all maps apps take; `geo:` opens the place with its route button.
  function openInMaps(appleParameter: 'q' | 'daddr', address: string): void {
    const prefix = Platform.OS === 'ios' ? `https://maps.apple.com/?${appleParameter}=` : 'geo:0,0?q=';
    openUrl(prefix + encodeURIComponent(address));
  }

  return {
    openUrl,
    callPhone: (phone) => openUrl(`tel:${phone}`),
    composeEmail: (email) => openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
    openMap: (address) => openInMaps('q', address),
    openRoute: (address) => openInMaps('daddr', address),
  };
}
