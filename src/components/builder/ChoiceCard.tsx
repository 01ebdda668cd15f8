import { useTranslation } from 'react-i18next';
import { CLASS_MINUTES, CLASS_TYPES, type ClassChoice } from '../../domain/builder/choice';
import { LEVELS } from '../../domain/catalogue/vocabulary';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { Titled } from '../common/Titled';
import { FocusPicker } from './FocusPicker';

const MINUTES_COLUMN_COUNT = 4;

export function ChoiceCard({ choice, onChange }: { choice: ClassChoice; onChange: (choice: ClassChoice) => void }) {
  const { t } = useTranslation();
  return (
    <Card header={{ title: t('builder.heading'), subtitle: t(`builder.descriptions.${choice.type}`) }}>
      <Column gap="lg">
        <SegmentedControl
          label={t('builder.type')}
          options={CLASS_TYPES.map((value) => ({ value, label: t(`builder.types.${value}`) }))}
          value={choice.type}
          onChange={(type) => onChange({ ...choice, type })}
        />
        {choice.type === 'workout' && (
          <Titled title={t('builder.focus')}>
            <FocusPicker value={choice.focus} onChange={(focus) => onChange({ ...choice, focus })} />
          </Titled>
        )}
        <Titled title={t('builder.minutes')}>
          <SegmentedControl
            label={t('builder.minutes')}
            options={CLASS_MINUTES.map((value) => ({ value, label: String(value) }))}
            maxColumnCount={MINUTES_COLUMN_COUNT}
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
