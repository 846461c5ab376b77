import type { ReactNode } from 'react';

const MAX_PHONE_WIDTH_PX = 500;

export function shouldShowPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH_PX;
}

/** Loads the same address in a frame, so the app measures a window of phone size. */
export function PhoneFrame(): ReactNode {
  return (
    <main className="desk">
      <iframe className="phone" title="The app at phone size" src={location.href} allow="clipboard-write" />
    </main>
  );
}

/** Marks the safe-area insets that preview.css gives the app. */
export function SystemBars(): ReactNode {
  return (
    <div aria-hidden>
      <div className="status-bar" />
      <div className="home-indicator" />
    </div>
  );
}
