import type { ComponentProps } from 'react';
import { Icon, type IconName } from './Icon';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'round';
  icon?: IconName;
  busy?: boolean;
}

/** Uses `aria-disabled` instead of `disabled`, so a button keeps keyboard focus when it becomes inactive. */
export function Button({ variant = 'secondary', icon, busy, disabled, onClick, children, ...rest }: ButtonProps) {
  const isInactive = busy || disabled;
  return (
    <button
      type="button"
      className={`button ${variant}`}
      aria-disabled={isInactive}
      aria-busy={busy}
      onClick={isInactive ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...rest }: ButtonProps & { icon: IconName; label: string }) {
  return <Button variant="round" aria-label={label} title={label} {...rest} />;
}
