import { useTranslation } from 'react-i18next';
import { BODY_PARTS, EXERCISE_KINDS, LEVELS } from '../../domain/catalogue/vocabulary';
import type { Filters } from '../../domain/search/filters';
import { Button } from '../common/Button';
import { MultiChoiceChips } from '../common/Chips';
import { ListGroup } from '../common/ListGroup';
import { Sheet, type SheetProps } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { Titled } from '../common/Titled';
import { StepFilter } from './StepFilter';

interface FilterSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  filters: Filters;
  onChange: (filters: Filters) => void;
  matchCount: number;
}

export function FilterSheet({ filters, onChange, matchCount, ...sheet }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('library.filters.title')} {...sheet}>
      <Titled title={t('library.filters.kind')}>
        <MultiChoiceChips
          label={t('library.filters.kind')}
          options={EXERCISE_KINDS.map((value) => ({ value, label: t(`library.kinds.${value}`) }))}
          values={filters.kinds}
          onChange={(kinds) => onChange({ ...filters, kinds })}
        />
      </Titled>
      <StepFilter stepId={filters.stepId} onChange={(stepId) => onChange({ ...filters, stepId })} />
      <Titled title={t('library.filters.bodyPart')}>
        <MultiChoiceChips
          label={t('library.filters.bodyPart')}
          options={BODY_PARTS.map((value) => ({ value, label: t(`common.bodyParts.${value}`) }))}
          values={filters.bodyParts}
          onChange={(bodyParts) => onChange({ ...filters, bodyParts })}
        />
      </Titled>
      <Titled title={t('common.level')}>
        <MultiChoiceChips
          label={t('common.level')}
          options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
          values={filters.levels}
          onChange={(levels) => onChange({ ...filters, levels })}
        />
      </Titled>
      <ListGroup>
        <SwitchRow
          title={t('library.filters.freeOnly')}
          value={filters.freeOnly}
          onChange={(freeOnly) => onChange({ ...filters, freeOnly })}
        />
      </ListGroup>
      <Button
        label={t('library.filters.show', { exercises: t('common.exercises', { count: matchCount }) })}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
