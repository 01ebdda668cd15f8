.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  max-width: 100%;
  min-height: var(--touch);
  padding: var(--space-xs) var(--space-xl);
  border: 0;
  border-radius: var(--radius-pill);
  background: transparent;
  color: var(--accent);
  font: var(--font-strong);
  text-decoration: none;
  cursor: pointer;

  &.primary {
    background: var(--accent);
    color: var(--onAccent);
  }
  &.secondary {
    background: var(--tint);
  }
  &.danger {
    color: var(--danger);
  }
  &.round {
    width: var(--touch);
    padding: 0;
  }
  &:hover {
    box-shadow: inset 0 0 0 var(--touch) color-mix(in srgb, currentColor 8%, transparent);
  }
  &:active {
    opacity: 0.7;
  }
  &[aria-disabled='true'] {
    box-shadow: none;
    opacity: 0.45;
    cursor: not-allowed;
  }
  &[aria-busy='true'] {
    cursor: progress;
  }
}

.tools {
  display: flex;
  flex: none;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch);
  padding-inline: var(--space-lg);
  border: 1px solid var(--tone, var(--outline));
  border-radius: var(--radius-pill);
  background: var(--tone-background, var(--card));
  font: var(--font-label);

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
  &:hover {
    background: var(--tint);
  }
  &.removable {
    gap: 0;
    padding-right: 0;
    a {
      font: inherit;
      text-decoration: none;
    }
  }
  &:has(:checked) {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--onAccent);
  }
}

.count,
.badge {
  flex: none;
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-pill);
  font: var(--font-small);
  white-space: nowrap;
}
.count {
  background: var(--tint);
  color: var(--accent);
}
.badge {
  padding: var(--space-xs) var(--space-md);
  background: var(--tone-background);
  color: var(--tone);
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: var(--touch);
  padding: calc(var(--space-md) - 1px) var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--card);
  color: inherit;
  font: inherit;
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    --focus: var(--danger);
    border-color: var(--danger);
  }
  &::placeholder {
    color: var(--muted);
  }
}

select {
  padding-right: var(--space-xxl);
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 1.25rem center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right calc(1.25rem - 5px) center / 5px 5px no-repeat,
    var(--card);
  text-overflow: ellipsis;
  appearance: none;
  &:disabled {
    opacity: 0.45;
  }
}

textarea {
  min-height: 4.5rem;
  field-sizing: content;
  resize: vertical;
}

.search {
  position: relative;
  display: flex;
  flex: 1 1 16rem;
  align-items: center;
  .icon {
    position: absolute;
    left: var(--space-lg);
    color: var(--muted);
    pointer-events: none;
  }
  input[type='search'] {
    padding-left: var(--touch);
    border-radius: var(--radius-pill);
  }
}

summary {
  width: fit-content;
  padding-block: var(--space-md);
  color: var(--muted);
  font: var(--font-caption);
  cursor: pointer;
}
