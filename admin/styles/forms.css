.columns {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-lg);
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  border: 0;
  > label,
  > legend {
    font: var(--font-label);
  }
  > legend {
    margin-bottom: var(--space-xs);
  }
  > label .muted {
    font: var(--font-caption);
  }
  > textarea {
    flex: auto;
  }
  > :is(p, ul):empty {
    display: none;
  }
}

.check .field {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 var(--space-md);
  input {
    order: -1;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--accent);
  }
  label {
    padding-block: var(--space-xs);
    cursor: pointer;
  }
  p {
    grid-column: 2;
  }
}

.cue {
  display: grid;
  grid-template-columns: 6rem 1fr auto;
  gap: var(--space-md);
}
:is(.cue, .side) > .button {
  margin-top: var(--space-xl);
  height: var(--touch);
}

.media {
  display: grid;
  align-content: start;
  gap: var(--space-sm);
}

.preview {
  display: grid;
  grid-template: 100% / 100%;
  place-items: center;
  border-radius: var(--radius-md);
  background: var(--page);
  text-align: center;
  &:is(.voice, .music) {
    min-height: 3.5rem;
  }
  &:is(.video, .picture) {
    height: 13rem;
  }
  > :is(img, video) {
    width: 100%;
    height: 100%;
    border-radius: inherit;
    object-fit: contain;
  }
  > audio {
    width: 100%;
    height: 3.5rem;
  }
  > p {
    padding: var(--space-sm);
  }
}

.savebar {
  position: sticky;
  bottom: var(--space-lg);
  display: grid;
  gap: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--border);
  .row > p {
    flex: 1 1 14rem;
    padding-left: var(--space-md);
  }
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: var(--space-sm);
  .chip {
    flex-direction: column;
    gap: 0;
    padding: var(--space-sm);
    border-radius: var(--radius-md);
  }
  small {
    font: var(--font-caption);
  }
}

.planner {
  display: grid;
  grid-template-columns: 3fr 2fr;
  align-items: start;
  gap: var(--space-xl);
}

.empty-list {
  padding: 3rem var(--space-lg);
  border: 1px dashed var(--outline);
  border-radius: var(--radius-md);
  color: var(--muted);
  text-align: center;
}

.picker {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--page);
}

.term-picker {
  display: grid;
  max-width: 24rem;
}

.results {
  max-height: 20rem;
  padding-right: var(--space-xs);
  overflow-y: auto;
}

.translation {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  > .field {
    flex: auto;
  }
}

.outdated {
  display: grid;
  justify-items: start;
  padding: var(--space-sm) var(--space-md) 0;
  border-radius: var(--radius-md);
  background: var(--tone-background);
  font: var(--font-caption);
  strong,
  .button {
    font: var(--font-label);
  }
  .button {
    margin-left: calc(-1 * var(--space-sm));
    padding-inline: var(--space-sm);
  }
}

.versions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: var(--space-sm);
  label {
    display: grid;
    grid-template: auto 1fr / auto 1fr;
    gap: var(--space-xs) var(--space-sm);
    padding: var(--space-md);
    border: 1px solid var(--outline);
    border-radius: var(--radius-md);
    cursor: pointer;
    &:has(:checked) {
      border-color: var(--accent);
      background: var(--tint);
    }
  }
  input {
    align-self: center;
    width: 1.25rem;
    height: 1.25rem;
    margin: 0;
    accent-color: var(--accent);
  }
  span {
    grid-column: 2;
    white-space: pre-line;
  }
}

@media (width >= 48rem) {
  .double-column {
    grid-column: span 2;
  }
}

@media (width < 48rem) {
  .columns,
  .planner {
    grid-template-columns: 1fr;
  }
  .cue {
    grid-template-columns: 1fr auto;
    .columns {
      grid-area: 2 / 1 / auto / -1;
    }
  }
  .savebar {
    bottom: 0;
  }
}
