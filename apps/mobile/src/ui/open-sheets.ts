import { observable, runInAction, when } from 'mobx';
import { createContext } from 'react';
import { useRequiredContext } from '../required-context.ts';

/** Longer than a closing animation, whose end iOS may not report while the app is in the background. */
const CLOSE_TIMEOUT_MS = 1000;

/**
 * The sheets that are on screen. A native sheet lies above the navigator, and on iOS nothing dismisses one that is
 * unmounted, so code that changes the screen from outside a sheet awaits `closeAll` first.
 */
export class OpenSheets {
  readonly #closeHandlers = observable.set<() => void>([], { deep: false });

  /** Returns the function to call once the sheet has gone. */
  addSheet(close: () => void): () => void {
    runInAction(() => this.#closeHandlers.add(close));
    return () => void runInAction(() => this.#closeHandlers.delete(close));
  }

  /** Resolves when every sheet has gone, or after `CLOSE_TIMEOUT_MS`. */
  closeAll(): Promise<void> {
    this.#closeHandlers.forEach((close) => close());
    return new Promise((resolve) => {
      when(() => this.#closeHandlers.size === 0, resolve, {
        timeout: CLOSE_TIMEOUT_MS,
        onError: () => resolve(),
      });
    });
  }
}

export const OpenSheetsContext = createContext<OpenSheets | null>(null);

export function useOpenSheets(): OpenSheets {
  return useRequiredContext(OpenSheetsContext, 'OpenSheetsContext');
}
