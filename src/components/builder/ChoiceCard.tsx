import { useTranslation } from 'react-i18next';
import type { ClassChoice } from '../../domain/builder/choice';
import { CLASS_MINUTES, LEVELS } from '../../domain/catalogue/vocabulary';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { Titled } from '../common/Titled';
import { FocusPicker } from './FocusPicker';

export function ChoiceCard({ choice, onChange }: { choice: ClassChoice; onChange: (choice: ClassChoice) => void }) {
  const { t } = useTranslation();
  return (
    <Card header={{ title: t('builder.heading'), subtitle: t('builder.promise') }}>
      <Column gap="lg">
        <Titled title={t('builder.focus')}>
          <FocusPicker value={choice.focus} onChange={(focus) => onChange({ ...choice, focus })} />
        </Titled>
        <Titled title={t('builder.minutes')}>
          <SegmentedControl
            label={t('builder.minutes')}
            options={CLASS_MINUTES.map((value) => ({ value, label: String(value) }))}
            value={choice.minutes}
            onChange={(minutes) => onChange({ ...choice, minutes })}
          />
        </Titled>
        <Titled title={t('common.level')}>
          <SegmentedControl
            label={t('common.level')}
            options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
            value={choice.level}
            onChange={(level) => onChange({ ...choice, level })}
          />
        </Titled>
      </Column>
    </Card>
  );
}
