import type { Role } from './roles.ts';

// Only the scenario stores these values, so finding one in a text proves where it came from.

export const SELLER_MARKERS = { sellerPhone: '+79035550101', accessNotes: 'marker-entry-code' };

export type ClientMarkers = ReturnType<typeof createClientMarkers>;

function createClientMarkers(prefix: string, clientPhone: string) {
  return {
    clientPhone,
    clientName: `${prefix}-name`,
    clientEmail: `${prefix}-address@example.com`,
    notes: `${prefix}-notes`,
    comment: `${prefix}-comment`,
    documentName: `${prefix}-passport.pdf`,
    showingNotes: `${prefix}-showing`,
  };
}

/** The client of a request whose application is decided and whose legal check is finished. */
export const PRIVATE_MARKERS = createClientMarkers('marker-private', '+79035550202');
export const PRIVATE_READERS: Role[] = ['owner', 'manager'];

/** The client of a request with an open application and an open legal check. */
export const REFERRED_MARKERS = createClientMarkers('marker-referred', '+79035550303');
export const REFERRED_READERS: Role[] = ['owner', 'manager', 'broker', 'lawyer'];

export const LEGAL_CHECK_MARKER = 'marker-legal-check';

const MARKER_GROUPS: { markers: string[]; readers: Role[] }[] = [
  { markers: Object.values(SELLER_MARKERS), readers: ['owner'] },
  { markers: Object.values(PRIVATE_MARKERS), readers: PRIVATE_READERS },
  { markers: Object.values(REFERRED_MARKERS), readers: REFERRED_READERS },
  { markers: [LEGAL_CHECK_MARKER], readers: ['owner', 'lawyer'] },
];

/** Returns the markers in `text` that `role` may not see. A phone number is found in any punctuation. */
export function findLeakedMarkers(text: string, role: Role): string[] {
  const compactText = text.replace(/[\s()-]/g, '');
  return MARKER_GROUPS.filter(({ readers }) => !readers.includes(role))
    .flatMap(({ markers }) => markers)
    .filter((marker) => text.includes(marker) || compactText.includes(marker.replace('+7', '')));
}
