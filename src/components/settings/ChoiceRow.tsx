import { useState } from 'react';
import { haptics } from '../common/haptics';
import { Icon, type IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows a setting's value, and opens its options in a sheet. */
export function ChoiceRow<Value extends string>({ icon, title, options, value, onChange }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  function selectValue(nextValue: Value) {
    haptics.select();
    setOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={selected?.label} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        <Column role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option === selected}
                title={option.label}
                subtitle={option.hint}
                trailing={option === selected ? <Icon name="checkmark-circle" /> : null}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </ListGroup>
        </Column>
      </Sheet>
    </>
  );
}
