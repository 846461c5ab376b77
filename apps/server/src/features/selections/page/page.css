@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/s/fonts/inter-400.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/s/fonts/inter-600.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/s/fonts/inter-700.woff2');
}

:root {
  --background: #f5f5f2;
  --surface: #ffffff;
  --surface-muted: #ecece8;
  --border: #e2e2dd;
  --text: #14161a;
  --text-secondary: #5c626e;
  --accent: #1f4fd8;
  --on-accent: #ffffff;
  --accent-soft: #e9eefd;
  --success: #146c43;
  --success-soft: #dff3e8;
  --warning: #855400;
  --warning-soft: #fdf0d2;
  --danger: #b92d27;
  --danger-soft: #fce8e6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1013;
    --surface: #1a1d22;
    --surface-muted: #262a31;
    --border: #2c3038;
    --text: #f2f3f5;
    --text-secondary: #a0a6b2;
    --accent: #8aa6ff;
    --on-accent: #0e1013;
    --accent-soft: #1d2748;
    --success: #5fd39a;
    --success-soft: #14301f;
    --warning: #f2c14e;
    --warning-soft: #362a0e;
    --danger: #ff8f87;
    --danger-soft: #3b1a18;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
a {
  color: inherit;
  text-decoration: none;
}
b {
  font-weight: 600;
}
h1 {
  font-size: 28px;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h2 {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.018em;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon-definitions,
.wide-only {
  display: none;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button,
.call {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
}
.button:active,
.call:active {
  opacity: 0.7;
}
.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.call {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
}
@media (hover: hover) {
  .button:hover,
  .call:hover {
    border-color: var(--text-secondary);
  }
}

.agent {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
}
.agent p {
  flex: 1;
}
.agent p span {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-weight: 600;
  object-fit: cover;
}
.message {
  max-width: 44em;
  margin: 6px 0 16px;
  color: var(--text-secondary);
  font-size: 16px;
  white-space: pre-wrap;
}

.contact {
  display: grid;
  gap: 8px;
  margin-top: 24px;
  padding: 20px;
  border-radius: 16px;
  background: var(--accent-soft);
}
.contact p {
  margin: 4px 0 8px;
  color: var(--text-secondary);
}
.footnote {
  margin-top: 20px;
  color: var(--text-secondary);
  font-size: 13px;
  text-align: center;
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 80vh;
  text-align: center;
}
.notice h1 {
  font-size: 24px;
}
.notice p {
  max-width: 24em;
  color: var(--text-secondary);
  font-size: 16px;
}
.notice-icon {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 24px;
  background: var(--accent-soft);
  color: var(--accent);
}
.notice-icon .icon {
  display: block;
  width: 32px;
  height: 32px;
}

@media (min-width: 900px) {
  body {
    max-width: 1120px;
    padding: 32px 32px 48px;
    font-size: 16px;
  }
  h1 {
    font-size: 48px;
  }
  h2 {
    font-size: 28px;
    line-height: 36px;
  }
  .narrow-only {
    display: none;
  }
  .wide-only {
    display: inline;
  }
  .agent {
    margin-bottom: 48px;
  }
  .message {
    margin: 12px 0 32px;
    font-size: 18px;
  }
  .contact {
    grid-template-columns: 1fr auto auto;
    align-items: center;
    padding: 32px;
    border-radius: 24px;
  }
  .contact p {
    margin-bottom: 0;
  }
  .contact .button {
    padding: 0 20px;
  }
}
