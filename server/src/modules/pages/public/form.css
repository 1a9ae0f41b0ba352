.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack + * {
  margin-top: 8px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 12px;
}

.field label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.control {
  position: relative;
}

.control input {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  caret-color: var(--text-link);
  /* iOS zooms the page when a focused input is smaller than 16px. */
  font: max(1rem, 16px) var(--font-family);
}

.control input::placeholder {
  color: var(--on-surface-variant);
}

.control input:not(:last-child) {
  padding-right: 52px;
}

.control input:focus {
  outline: 2px solid var(--text-link);
  outline-offset: -2px;
}

.control input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 52px;
  border-radius: 12px;
  color: var(--on-surface-variant);
}

.password-toggle svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.password-toggle[aria-pressed='false'] .strikethrough {
  display: none;
}

.field-hint,
.field-error:not(:empty) {
  margin-top: 6px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

.field-error:not(:empty) {
  color: var(--danger);
  font-weight: 600;
}

.field-error:not(:empty) + .field-hint,
.alert:empty {
  display: none;
}

.field-link {
  align-self: flex-end;
  margin: -16px 0 -10px;
}

.alert {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--danger-container);
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  transition: opacity 100ms ease-out;
}

.button.secondary {
  background: var(--accent-container);
  color: var(--text-link);
}

.button.danger {
  background: var(--danger);
}

.button:disabled {
  cursor: progress;
}

.button:disabled::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .button:disabled::before {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
