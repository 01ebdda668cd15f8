.sidebar {
  --focus: var(--onGradient);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  height: 100vh;
  padding: var(--space-xxl) var(--space-lg) var(--space-lg);
  background: linear-gradient(165deg, var(--gradientStart) 30%, var(--gradientEnd));
  color: var(--onGradient);

  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--space-xs);
  }

  a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--touch);
    padding-inline: var(--space-lg);
    border-radius: var(--radius-md);
    color: inherit;
    text-decoration: none;
    &:hover {
      background: color-mix(in srgb, currentColor 10%, transparent);
    }
    &[aria-current='page'] {
      background: var(--page);
      color: var(--accent);
    }
  }

  .count {
    margin-left: auto;
  }
  .button.text {
    padding-inline: var(--space-lg);
    color: inherit;
  }
}

.wordmark {
  display: grid;
  padding-inline: var(--space-lg);
  font: var(--font-display);
  gap: var(--space-xs);
}

.account p {
  padding-inline: var(--space-lg);
  font: var(--font-caption);
}

@media (width < 60rem) {
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    height: auto;
    padding: var(--space-lg);
    nav {
      display: grid;
      flex: 1 0 100%;
      grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
      order: 1;
    }
    a {
      position: relative;
      flex-direction: column;
      gap: 0;
      padding: var(--space-sm) 0 var(--space-xs);
      font: var(--font-label);
    }
    .count {
      position: absolute;
      top: var(--space-xs);
      left: calc(50% + var(--space-md));
    }
  }
  .account {
    display: flex;
    align-items: center;
  }
}
