.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  > .button {
    align-self: start;
  }
}

.row,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
}
.row.end {
  justify-content: end;
}
.heading > :first-child {
  flex: 1 1 10rem;
}

.console-layout {
  display: grid;
  grid-template-columns: 15rem 1fr;
  min-height: 100vh;
  > main {
    display: grid;
    align-content: start;
    gap: var(--space-lg);
    width: 100%;
    max-width: 76rem;
    margin-inline: auto;
    padding: var(--space-xxl);
  }
}

.page > .heading {
  margin-bottom: var(--space-sm);
  > :first-child {
    flex-basis: 18rem;
  }
}

.back {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding-block: var(--space-xs);
  font: var(--font-label);
  text-decoration: none;
}

.card,
.auth-page,
.savebar,
dialog {
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}

.card {
  padding: var(--space-xl);
}

.empty {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding-block: 4rem;
  text-align: center;
}

.icon-badge {
  display: grid;
  padding: var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--tone-background);
  color: var(--tone);
  .icon {
    width: 1.75rem;
    height: 1.75rem;
  }
}

.loading {
  padding: 6rem 0;
  color: var(--muted);
  text-align: center;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--tone-background);
  white-space: pre-line;
  > :first-child {
    flex: 1 1 16rem;
  }
}

.auth-page {
  width: min(28rem, 100% - 2 * var(--space-lg));
  margin: 10vh auto;
  overflow: hidden;
  img {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 2;
  }
  > .stack {
    gap: var(--space-md);
    padding: var(--space-xl) var(--space-xxl) var(--space-xxl);
  }
  .overline {
    color: var(--accent);
  }
  .button {
    align-self: stretch;
    margin-top: var(--space-sm);
  }
}

dialog {
  width: 30rem;
  padding: var(--space-xl);
  border: 0;
  color: inherit;
  font: var(--font-body);
  white-space: normal;
  &.wide {
    width: 48rem;
  }
  &::backdrop {
    background: var(--scrim);
  }
}

@media (width < 60rem) {
  .console-layout {
    grid-template: auto 1fr / 1fr;
    > main {
      padding: var(--space-lg);
    }
  }
  .card {
    padding-inline: var(--space-lg);
  }
}
