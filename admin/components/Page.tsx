import { useEffect, useId, useRef, type ReactNode } from 'react';
import { buildHref, SECTION_NAMES, type Section } from '../route';
import { Icon, type IconName } from './Icon';

interface HeadingProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, description, actions, parent, children }: HeadingProps & { parent?: Section }) {
  const heading = useRef<HTMLHeadingElement>(null);
  // Fragment navigation resets neither scroll position nor focus.
  useEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus();
  }, []);
  return (
    <div className="page stack">
      <title>{`${title} · Aplomb`}</title>
      <div className="heading">
        <div>
          {parent && (
            <a className="back" href={buildHref(parent)}>
              <Icon name="left" />
              All {SECTION_NAMES[parent].toLowerCase()}
            </a>
          )}
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {description && <p className="muted">{description}</p>}
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}

export function Card({ title, description, actions, children }: HeadingProps) {
  const headingId = useId();
  return (
    <section className="card stack" aria-labelledby={headingId}>
      <div className="heading">
        <div>
          <h2 id={headingId}>{title}</h2>
          {description && <p className="hint">{description}</p>}
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}

export function EmptyCard({ icon, title, description, actions }: HeadingProps & { icon: IconName }) {
  return (
    <div className="card empty">
      <span className="icon-badge" data-tone="accent">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p className="muted">{description}</p>
      {actions}
    </div>
  );
}
