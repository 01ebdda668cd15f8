.list > .change {
  padding-block: var(--space-md);
  > .heading {
    min-height: var(--touch);
    margin-bottom: var(--space-xs);
    > :first-child {
      flex-basis: 12rem;
    }
  }
  summary {
    color: var(--accent);
    font: var(--font-label);
  }
}

.differences {
  display: grid;
  gap: var(--space-xs);
  margin: 0;
  > div {
    display: grid;
    grid-template-columns: 12rem 1fr 1fr;
    gap: var(--space-xs);
  }
  dt {
    padding: var(--space-sm) var(--space-sm) 0 0;
    font: var(--font-label);
  }
  dd {
    display: grid;
    align-content: start;
    margin: 0;
    padding: var(--space-sm) var(--space-md);
    border-radius: var(--radius-md);
    background: var(--page);
    white-space: pre-line;
  }
  del {
    background: var(--dangerTint);
    color: var(--danger);
  }
  ins {
    background: var(--successTint);
    color: var(--success);
    text-underline-offset: 3px;
  }
}

.problems {
  padding-left: var(--space-xl);
  list-style: disc;
  li {
    padding-block: var(--space-xs);
  }
  a {
    font: inherit;
  }
}

@media (width < 48rem) {
  .differences > div {
    grid-template-columns: 1fr;
  }
}
