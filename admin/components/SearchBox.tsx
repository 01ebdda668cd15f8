import { Icon } from './Icon';

interface SearchBoxProps {
  label: string;
  name?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, name, value, onChange }: SearchBoxProps) {
  return (
    <div className="search">
      <Icon name="search" />
      <input
        type="search"
        name={name}
        autoComplete="off"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        // Enter would submit the enclosing form.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
    </div>
  );
}
