.display,
.stage {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
  touch-action: manipulation;
}

/* The script reads the insets from this padding, which moves no child. */
.stage {
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}

.stage * {
  position: absolute;
}

.stage-box {
  border-style: solid;
}

.stage-digits span {
  white-space: pre;
}

.stage-text {
  display: flex;
  flex-direction: column;
  overflow-wrap: break-word;
  white-space: pre-wrap;
}

.stage-logo {
  object-fit: contain;
}

.is-idle,
.is-idle * {
  cursor: none !important;
}

.controls {
  position: absolute;
  right: 0.75rem;
  bottom: calc(1rem + env(safe-area-inset-bottom));
  left: 0.75rem;
  display: flex;
  justify-content: center;
}

/* Transparent, not removed, so that a screen reader still finds the buttons. */
.is-idle .controls {
  opacity: 0;
}

@media (prefers-reduced-motion: no-preference) {
  .controls {
    transition: opacity 0.2s;
  }
}

.toolbar,
.confirmation,
.hint {
  border: 1px solid var(--border);
  background: var(--surface);
  box-shadow: 0 0.5rem 1.5rem rgba(0, 0, 0, 0.4);
}

.toolbar {
  display: flex;
  min-width: 0;
  padding: 0.375rem 0.25rem;
  border-radius: 2.25rem;
}

.tool {
  width: 5.75rem;
  min-height: 3.25rem;
  margin: 0 0.125rem;
  padding: 0.25rem 0;
  border: 0;
  border-radius: 2rem;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.1;
  cursor: pointer;
}

.tool:hover {
  background: var(--border);
}

.tool:focus {
  outline-offset: 0;
}

.tool[aria-checked='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}

.tool .icon {
  display: block;
  margin: 0 auto 0.25rem;
}

/* Clear of the toolbar, so that a double click on Leave does not confirm. */
.confirmation {
  position: fixed;
  top: 50%;
  left: 50%;
  width: 23rem;
  max-width: 90%;
  transform: translate(-50%, -50%);
  border-radius: 1.75rem;
}

.hint {
  position: fixed;
  top: calc(0.75rem + env(safe-area-inset-top));
  right: 0.75rem;
  left: 0.75rem;
  display: grid;
  grid-template-columns: 1fr 3.5rem;
  align-items: center;
  gap: 0.75rem;
  max-width: 26rem;
  margin: auto;
  padding: 0.625rem 0.625rem 0.625rem 1rem;
  border-radius: 1.25rem;
  font-size: 0.8125rem;
}

.is-blank .hint {
  display: none;
}
