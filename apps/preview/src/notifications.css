.system-notification {
  position: fixed;
  inset: 44px 8px auto;
  display: grid;
  gap: 2px;
  padding: 14px 18px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  color: var(--text);
  font:
    15px/20px Inter_400Regular,
    sans-serif;
  text-align: left;

  strong {
    font:
      15px/20px Inter_600SemiBold,
      sans-serif;
  }
}
