import { requestsCollection } from '../../features/client-requests/requests-collection.ts';
import { districtsCollection } from '../../features/districts/districts-collection.ts';
import { programsCollection } from '../../features/mortgages/programs-collection.ts';
import { notificationsCollection } from '../../features/notifications/notifications-collection.ts';
import { showingsCollection } from '../../features/showings/showings-collection.ts';
import { favouritesCollection } from '../../features/staff/favourites-collection.ts';
import { staffCollection } from '../../features/staff/staff-collection.ts';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';

/** The collections that the phone mirrors, in pull order. Staff is last because it is the largest. */
export const COLLECTIONS: CollectionDefinition[] = [
  showingsCollection,
  notificationsCollection,
  districtsCollection,
  programsCollection,
  requestsCollection,
  favouritesCollection,
  staffCollection,
];
