@import './theme.css';

/* Only an important declaration overrides the page's own rules for the host element. */
:host {
  all: initial !important;
}

[popover] {
  inset: 16px 16px auto auto;
  max-width: 320px;
  padding: 12px 20px;
  border: 2px solid var(--accent);
  border-radius: 20px;
  background: var(--card);
  color: var(--content);
  font:
    15px/1.4 system-ui,
    sans-serif;
  direction: ltr;
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  pointer-events: none;
}

.failed {
  border-color: var(--danger);
  color: var(--danger);
}

small {
  display: block;
  color: var(--quiet);
  font-size: 13px;
}
