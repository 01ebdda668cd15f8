@import '../admin/styles/base.css';
@import '../admin/styles/layout.css';
@import '../admin/styles/controls.css';

.account-page {
  display: grid;
  gap: var(--space-md);
  padding-block: var(--space-md) var(--space-xxl);

  a {
    display: inline-block;
    padding-block: var(--space-md);
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    a {
      padding-inline: var(--space-md);
      border-radius: var(--radius-pill);
      text-decoration: none;
    }
    [aria-current='true'] {
      background: var(--tint);
    }
  }
  .auth-page {
    margin-block: 0;
    > .stack {
      padding: var(--space-xl);
    }
  }
  footer {
    padding-inline: var(--space-lg);
    text-align: center;
    overflow-wrap: anywhere;
  }
}
