:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #1a1d22);
  --muted: light-dark(#ecece8, #262a31);
  --text: light-dark(#14161a, #f2f3f5);
  --accent: light-dark(#1f4fd8, #8aa6ff);
  --danger: light-dark(#b92d27, #ff8f87);
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop browser reports no insets, so the element on which the safe-area library measures them gets a phone's. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 48px !important;
  padding-bottom: 24px !important;
}

/* A phone's sheet stays clear of the home indicator. */
[data-expo-ui-bottom-sheet-panel] {
  padding-bottom: 24px !important;
}

.desk {
  display: grid;
  flex: 1;
  place-items: center;
  background: light-dark(#dddeda, #2c3038);
}

.phone {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 8px solid #14161a;
  border-radius: 52px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
}

.status-bar::before {
  content: '9:41';
  position: fixed;
  top: 16px;
  left: 40px;
  color: var(--text);
  font:
    15px Inter_600SemiBold,
    sans-serif;
  pointer-events: none;
}

.home-indicator {
  position: fixed;
  bottom: 7px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.system-dialog {
  box-sizing: border-box;
  width: min(320px, 86vw);
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  font:
    15px/20px Inter_400Regular,
    sans-serif;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }
  h2 {
    margin: 0;
    font:
      17px/22px Inter_600SemiBold,
      sans-serif;
  }
  p {
    margin: 8px 0 16px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  a {
    color: var(--accent);
  }
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  button {
    flex: 1 0 auto;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 22px;
    background: var(--muted);
    color: var(--accent);
    font:
      15px Inter_600SemiBold,
      sans-serif;
    outline: none;
  }
  button.destructive {
    color: var(--danger);
  }
}

.date-time-picker {
  height: 44px;
  margin-top: 8px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--muted);
  color: var(--text);
  font:
    16px Inter_400Regular,
    sans-serif;
}
