/** The start of the key of every query that shows listings, so that a write in one feature refreshes the others. */
export const PROPERTIES_KEY = ['properties'];
