.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  > div:first-of-type {
    flex: 1;
  }
  a:not(:hover) {
    text-decoration: none;
  }
}

.list {
  list-style: none;
  > li {
    padding-block: var(--space-sm);
  }
  > li + li {
    border-top: 1px solid var(--border);
  }
  &:empty {
    display: none;
  }
  &[aria-busy='true'] {
    opacity: 0.45;
  }
}

.thumbnail {
  flex: none;
  width: var(--touch);
  height: var(--touch);
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--tint);
  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.card.table {
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: var(--space-md) var(--space-lg);
  font: var(--font-caption);
  text-align: left;
}
td {
  white-space: nowrap;
}

thead th {
  padding-top: var(--space-lg);
  color: var(--muted);
  font: var(--font-label);
}

tbody {
  th {
    min-width: 15rem;
  }
  tr {
    border-top: 1px solid var(--border);
  }
}

.language-badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.complete {
  display: flex;
  gap: var(--space-xs);
  color: var(--success);
}

.filters > select {
  flex: 1 1 10rem;
}

.pagination {
  display: flex;
  justify-content: center;
  gap: var(--space-sm);
  > select {
    width: auto;
  }
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-xl);
  max-height: 16rem;
  overflow-y: auto;
  list-style: none;
}

/* Each row becomes a block, so that no column is hidden behind a horizontal scroll. */
@media (width < 48rem) {
  table,
  tbody {
    display: block;
  }
  thead {
    display: none;
  }
  tbody {
    tr {
      display: flex;
      flex-wrap: wrap;
      gap: var(--space-sm) var(--space-lg);
      padding: var(--space-md) var(--space-lg);
      &:first-child {
        border-top: 0;
      }
    }
    th {
      flex-basis: 100%;
      min-width: 0;
    }
    :is(th, td) {
      padding: 0;
    }
    [data-header]::before {
      display: block;
      color: var(--muted);
      font: var(--font-small);
      content: attr(data-header);
    }
  }
}
