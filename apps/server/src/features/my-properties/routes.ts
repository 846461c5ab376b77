import {
  attachMediaEndpoint,
  createPropertyEndpoint,
  deleteMediaEndpoint,
  listMyPropertiesEndpoint,
  moveMediaEndpoint,
  updatePropertyEndpoint,
} from '@realtor/domain/my-properties/endpoints';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getPropertyDetail } from '../properties/property-detail.ts';
import { listMyProperties } from './list-my-properties.ts';
import { attachMedia, deleteMedia, moveMedia } from './property-media.ts';
import { createProperty, updateProperty } from './save-property.ts';

export function registerMyPropertyRoutes(router: Router, dependencies: Dependencies): void {
  function readChangedProperty(call: {
    input: { id: string };
    user: { id: string };
  }): Promise<PropertyDetail> {
    return getPropertyDetail(dependencies, call.input.id, call.user.id);
  }

  router.addRoute(listMyPropertiesEndpoint, ({ user, input }) =>
    listMyProperties(dependencies, user.id, input),
  );

  router.addWriteRoute(createPropertyEndpoint, {
    apply: ({ transaction, user, input }) => createProperty(transaction, user, input),
    respond: readChangedProperty,
  });

  router.addWriteRoute(updatePropertyEndpoint, {
    apply: ({ transaction, user, input }) => updateProperty(transaction, user, input),
    respond: readChangedProperty,
  });

  router.addWriteRoute(attachMediaEndpoint, {
    apply: ({ transaction, user, input }) => attachMedia(transaction, user.id, input),
    respond: readChangedProperty,
  });

  router.addWriteRoute(moveMediaEndpoint, {
    apply: ({ transaction, user, input }) => moveMedia(transaction, user.id, input),
    respond: readChangedProperty,
  });

  router.addWriteRoute(deleteMediaEndpoint, {
    apply: ({ transaction, user, input }) => deleteMedia(transaction, user.id, input),
    respond: readChangedProperty,
  });
}
