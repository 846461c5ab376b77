.listing {
  margin-top: 12px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  scroll-margin-top: 16px;
}
.listing-body {
  display: flex;
  flex-direction: column;
  padding: 14px 16px 4px;
}
.price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  margin-bottom: 2px;
}
.price-per-area {
  color: var(--text-secondary);
  font-size: 13px;
}
.location,
.excerpt,
.unavailable h2,
dt {
  color: var(--text-secondary);
}
.excerpt {
  display: none;
}
.badge {
  padding: 3px 8px;
  border-radius: 7px;
  background: var(--surface-muted);
  font-size: 12px;
  font-weight: 600;
}
.badge.reserved {
  background: var(--warning-soft);
  color: var(--warning);
}

.actions {
  margin-top: auto;
  padding-top: 14px;
}
.reactions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.reactions .button {
  padding: 0 4px;
}
.like[aria-pressed='true'] {
  border-color: transparent;
  background: var(--success-soft);
  color: var(--success);
}
.like[aria-pressed='true'] .icon {
  fill: currentColor;
}
.decline[aria-pressed='true'] {
  border-color: transparent;
  background: var(--text);
  color: var(--surface);
}

.saved-note,
.unavailable-text,
.error {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--background);
}
.saved-note {
  margin-top: 8px;
  white-space: pre-wrap;
}
.saved-note span,
.note label {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
}
.unavailable-text {
  color: var(--text-secondary);
}
.error {
  margin-bottom: 8px;
  background: var(--danger-soft);
  color: var(--danger);
}

summary {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: 48px;
  color: var(--accent);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
[open] > summary .icon {
  rotate: 180deg;
}

/* A closed note takes no height, so that its toggle shares a row with that of the details. */
.note:not([open]) {
  height: 0;
  margin-top: 4px;
}
.listing-body:has(.note:not([open])) {
  padding-bottom: 0;
}
.note summary {
  margin-left: auto;
}
.note[open] summary {
  position: absolute;
  right: 0;
  translate: 0 -8px;
}
.note[open] {
  position: relative;
  margin-top: 12px;
}
.note[open] .when-closed,
.note:not([open]) .when-open,
.saved-note:has(+ .note[open]) {
  display: none;
}
.note label {
  padding: 8px 0;
}
.note textarea {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
  resize: vertical;
}
.note .button {
  width: 100%;
}

.listing-details {
  padding: 0 16px 4px;
}
.details-content {
  display: grid;
  gap: 16px;
  padding-bottom: 8px;
}
.plans {
  display: grid;
  gap: 8px;
  align-content: start;
}
.plans img {
  display: block;
  width: 100%;
  height: auto;
  max-height: 440px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: white;
  object-fit: contain;
}
.description {
  margin-bottom: 12px;
  white-space: pre-line;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
dt {
  flex: none;
}
dd {
  text-align: right;
}

@media (min-width: 900px) {
  .listing {
    position: relative;
    display: grid;
    grid-template-columns: minmax(0, 1fr) 420px;
    margin-top: 24px;
    border-radius: 24px;
  }
  .listing-body,
  .listing-body:has(.note:not([open])) {
    padding: 28px 28px 64px;
  }
  .summary {
    margin-top: 4px;
  }
  .excerpt {
    display: -webkit-box;
    margin-top: 16px;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 4;
  }
  /* The toggle sits at the foot of the text column, and its content spans both columns. */
  .listing-details {
    position: relative;
    grid-column: 1 / -1;
    padding: 0;
  }
  .listing-details summary {
    position: absolute;
    top: -64px;
    left: calc(100% - 392px);
  }
  .details-content {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 32px;
    padding: 28px;
  }
}
