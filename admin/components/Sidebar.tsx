import { formatCount } from '../formats';
import { buildHref, SECTION_NAMES, SECTIONS, type Section } from '../route';
import { useSession } from '../session/session';
import { Button } from './Button';
import { Icon } from './Icon';

export function Sidebar({ current, changeCount }: { current: Section; changeCount: number }) {
  const { email, signOut } = useSession();
  return (
    <header className="sidebar">
      <p className="wordmark">
        Aplomb <span className="overline">Console</span>
      </p>
      <nav aria-label="Sections">
        {SECTIONS.map((section) => (
          <a key={section} href={buildHref(section)} aria-current={section === current && 'page'}>
            <Icon name={section} />
            {SECTION_NAMES[section]}
            {section === 'publish' && changeCount > 0 && (
              <span className="count" role="img" aria-label={formatCount(changeCount, 'change')}>
                {changeCount}
              </span>
            )}
          </a>
        ))}
      </nav>
      <div className="account">
        <p>{email}</p>
        <Button variant="text" onClick={signOut}>
          Sign out
        </Button>
      </div>
    </header>
  );
}
