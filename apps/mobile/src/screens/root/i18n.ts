import type { Language } from '@realtor/domain/formats/language';
import { createInstance, type i18n } from 'i18next';
import { authMessages } from '../../features/auth/messages.ts';
import { callerIdMessages } from '../../features/caller-id/messages.ts';
import { clientRequestsMessages } from '../../features/client-requests/messages.ts';
import { commentsMessages } from '../../features/comments/messages.ts';
import { developmentsMessages } from '../../features/developments/messages.ts';
import { districtsMessages } from '../../features/districts/messages.ts';
import { documentsMessages } from '../../features/documents/messages.ts';
import { feedbackMessages } from '../../features/feedback/messages.ts';
import { internalRequestsMessages } from '../../features/internal-requests/messages.ts';
import { mortgagesMessages } from '../../features/mortgages/messages.ts';
import { myPropertiesMessages } from '../../features/my-properties/messages.ts';
import { newsMessages } from '../../features/news/messages.ts';
import { notificationsMessages } from '../../features/notifications/messages.ts';
import { propertiesMessages } from '../../features/properties/messages.ts';
import { ratingsMessages } from '../../features/ratings/messages.ts';
import { searchMessages } from '../../features/search/messages.ts';
import { selectionsMessages } from '../../features/selections/messages.ts';
import { settingsMessages } from '../../features/settings/messages.ts';
import { showingsMessages } from '../../features/showings/messages.ts';
import { staffMessages } from '../../features/staff/messages.ts';
import { syncMessages } from '../../features/sync/messages.ts';
import { uploadsMessages } from '../../features/uploads/messages.ts';
import { commonMessages } from '../../ui/messages.ts';

/** One i18next namespace for each feature. */
export const MESSAGES = {
  common: commonMessages,
  auth: authMessages,
  callerId: callerIdMessages,
  clientRequests: clientRequestsMessages,
  comments: commentsMessages,
  developments: developmentsMessages,
  districts: districtsMessages,
  documents: documentsMessages,
  feedback: feedbackMessages,
  internalRequests: internalRequestsMessages,
  mortgages: mortgagesMessages,
  myProperties: myPropertiesMessages,
  news: newsMessages,
  notifications: notificationsMessages,
  properties: propertiesMessages,
  ratings: ratingsMessages,
  search: searchMessages,
  selections: selectionsMessages,
  settings: settingsMessages,
  showings: showingsMessages,
  staff: staffMessages,
  sync: syncMessages,
  uploads: uploadsMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof MESSAGES]: (typeof MESSAGES)[Namespace]['en'] };
  }
}

function selectResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([namespace, messages]) => [namespace, messages[language]]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(MESSAGES),
    defaultNS: 'common',
    resources: { en: selectResources('en'), ru: selectResources('ru') },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
