import { concurrently } from 'concurrently';
import type { Configuration } from '../src/configuration.ts';

export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/** Starts Metro for the phone and for the preview. Returns the function that stops them. */
export async function startBundlers({ publicUrl }: Configuration): Promise<() => Promise<unknown>> {
  // Offline mode skips Expo's account and version checks, which a local server does not need.
  const env = {
    EXPO_OFFLINE: '1',
    BROWSER: 'none',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? publicUrl,
  };
  const { commands, result } = concurrently(
    [
      { name: 'phone', cwd: 'apps/mobile', env, command: `expo start --dev-client --port ${METRO_PORT}` },
      { name: 'preview', cwd: 'apps/preview', env, command: `expo start --web --port ${PREVIEW_PORT}` },
    ],
    { prefix: 'name' },
  );
  // `result` rejects for a non-zero exit, which concurrently has already printed.
  const exit = Promise.allSettled([result]);
  return () => {
    commands.forEach((command) => command.kill());
    return exit;
  };
}
