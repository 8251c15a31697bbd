.card {
  display: grid;
  grid-template-columns: 100%;
  align-content: center;
  gap: 0.75rem;
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--surface);
  box-shadow: 0 0.25rem 0.875rem rgba(0, 0, 0, 0.05);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.tool:active {
  opacity: 0.7;
}

.button .icon {
  margin-right: 0.5rem;
}

.compact {
  min-height: 2.75rem;
  padding: 0.25rem 0.75rem;
  font-size: 0.875rem;
}

.primary {
  border: 0;
  background: var(--primary);
  box-shadow: 0 0.375rem 1rem -0.5rem var(--primary);
  color: var(--onPrimary);
}

.secondary {
  border: 0;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.destructive {
  border: 0;
  background: var(--error);
  color: var(--onError);
}

.button:disabled {
  background: var(--disabledFill);
  box-shadow: none;
  color: var(--textSecondary);
  font-variant-numeric: tabular-nums;
  cursor: default;
}

.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 0.5rem;
}

input {
  display: block;
  width: 100%;
  height: 3.5rem;
  margin-top: 0.25rem;
  padding: 0 1rem;
  border: 1px solid var(--outline);
  border-radius: 1rem;
  background: var(--background);
  color: inherit;
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
  -webkit-appearance: none;
}

input:focus {
  outline: none;
  border-color: var(--primary);
  box-shadow: 0 0 0 0.125rem var(--primary);
}

input[aria-invalid='true'] {
  --primary: var(--error);
  border-color: var(--error);
}

.field-error:not(:empty) {
  margin-top: 0.375rem;
  color: var(--error);
  font-size: 0.8125rem;
}

.banner {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.625rem;
  padding: 0.75rem;
  border-radius: 1rem;
  background: var(--errorContainer);
  color: var(--error);
  font-size: 0.875rem;
}
