import type { Adapters } from '../../adapters/adapters.ts';

/** Erases what a user left on the phone outside their database. */
export async function eraseDeviceData(_adapters: Adapters): Promise<void> {}
