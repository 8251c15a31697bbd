.page {
  position: relative;
  display: flex;
  min-height: 100vh;
  overflow: hidden;
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}

.page::before {
  content: '';
  position: absolute;
  top: -37vmin;
  right: -32vmin;
  z-index: -1;
  width: 78vmin;
  height: 78vmin;
  border-radius: 50%;
  background: var(--primaryContainer);
  opacity: 0.55;
}

.page-content {
  width: 100%;
  max-width: 28rem;
  margin: 0 auto auto;
  padding: 1.25rem;
}

.brand {
  display: flex;
  align-items: center;
  margin-bottom: 1.25rem;
  font-size: 1.875rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.brand img {
  width: 2.75rem;
  height: 2.75rem;
  margin-right: 0.75rem;
  border-radius: 0.875rem;
}

.columns {
  display: grid;
  grid-template-columns: 100%;
  gap: 0.75rem;
}

.hero {
  display: flex;
  flex-direction: column;
  padding: 1.25rem;
  border-radius: 1.75rem;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.hero-title {
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 1.3;
}

.sample-stage {
  position: relative;
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 1rem;
  padding: 0.75em 1.25em 1.75em;
  border-radius: 1rem;
  background: var(--ink);
  color: var(--mint);
  font-weight: 700;
  line-height: 1;
}

.sample-stage::after {
  content: '';
  position: absolute;
  right: 1.25em;
  bottom: 1.125em;
  left: 1.25em;
  height: 0.375em;
  border-radius: 1em;
  background: currentColor;
}

.sample-timer {
  color: var(--white);
  font-size: 4.75em;
}

.sample-page {
  font-size: 1.75em;
}

.code-tile {
  padding: 0.75rem;
  border-radius: 1.25rem;
  background: var(--background);
  text-align: center;
}

.code-tile .numerals {
  font-size: 2.5rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  line-height: 1.15;
}

.stores {
  display: grid;
  gap: 0.5rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}

.status {
  text-align: center;
}

/* Two lines high, so that a changing message does not move the buttons. */
.status-message {
  min-height: 2.8em;
  margin-top: 0.25rem;
  color: var(--textSecondary);
  text-wrap: balance;
}

.icon-tile {
  display: flex;
  margin: 0.25rem auto 0;
  padding: 0.875rem;
  border-radius: 1.125rem;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.icon-tile .icon {
  width: 1.75rem;
  height: 1.75rem;
}

.icon-tile[data-tone='warning'] {
  background: var(--warningContainer);
  color: var(--warning);
}

.icon-tile[data-tone='error'] {
  background: var(--errorContainer);
  color: var(--error);
}

/* The controls come first on a small screen. */
@media (max-width: 719px) and (max-height: 719px) {
  .hero {
    display: none;
  }
}

@media (min-width: 720px) {
  .page-content {
    margin: auto;
  }

  .has-hero .page-content {
    max-width: 54rem;
  }

  .has-hero .columns {
    grid-template-columns: 1fr 1fr;
  }

  .card,
  .hero {
    padding: 1.5rem;
  }

  .sample-stage {
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    margin-bottom: 1.25rem;
  }

  .sample-timer {
    font-size: 7em;
  }

  .hero-title {
    margin-bottom: 0.375rem;
    font-size: 1.75rem;
    line-height: 1.15;
  }
}
