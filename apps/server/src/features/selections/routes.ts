import {
  createSelectionEndpoint,
  emailSelectionEndpoint,
  listSelectionsEndpoint,
  markSelectionSharedEndpoint,
  previewSelectionEndpoint,
  revokeSelectionEndpoint,
} from '@realtor/domain/selections/endpoints';
import { toSelectedProperty } from '@realtor/domain/selections/selection';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readPropertyCards } from '../properties/property-cards.ts';
import { emailSelection } from './email-selection.ts';
import { getOwnSelection, listOwnSelections } from './own-selections.ts';
import { registerSelectionPage } from './page/routes.ts';
import { SELECTION_PAGE_PREFIX } from './selection-links.ts';
import { createSelection, markSelectionShared, revokeSelection } from './selection-writes.ts';

export async function registerSelectionRoutes(router: Router, dependencies: Dependencies): Promise<void> {
  const { getNow } = dependencies;

  router.addRoute(listSelectionsEndpoint, ({ input, user }) => listOwnSelections(dependencies, user, input));

  router.addRoute(previewSelectionEndpoint, async ({ input }) => {
    const cards = await readPropertyCards(dependencies, input.propertyIds);
    return { properties: cards.map(toSelectedProperty) };
  });

  router.addWriteRoute(createSelectionEndpoint, {
    apply: ({ transaction, user, input }) => createSelection(transaction, user, input, getNow()),
    respond: ({ user, input }) => getOwnSelection(dependencies, user, input.id),
  });

  router.addWriteRoute(markSelectionSharedEndpoint, {
    apply: ({ transaction, user, input }) => markSelectionShared(transaction, user, input.id, getNow()),
    respond: ({ user, input }) => getOwnSelection(dependencies, user, input.id),
  });

  router.addWriteRoute(revokeSelectionEndpoint, {
    apply: ({ transaction, user, input }) => revokeSelection(transaction, user, input.id, getNow()),
    respond: ({ user, input }) => getOwnSelection(dependencies, user, input.id),
  });

  router.addRoute(emailSelectionEndpoint, async ({ user, input }) => {
    await emailSelection(dependencies, user, input.id);
    return getOwnSelection(dependencies, user, input.id);
  });

  await router.server.register(async (scope) => registerSelectionPage(scope, dependencies), {
    prefix: SELECTION_PAGE_PREFIX,
  });
}
