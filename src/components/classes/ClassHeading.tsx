import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassPlan } from '../../domain/classes/request';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useClassLength } from '../../hooks/useClassLength';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { radius } from '../../theme/tokens';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export function ClassHeading({ plan, overline }: { plan: ClassPlan; overline?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const catalogue = useCatalogue();
  const titleOf = useClassTitle();
  const lengthOf = useClassLength();
  const restSec = useAppSelector(selectRestSec);
  const programme = plan.programmeId === null ? undefined : catalogue.programme(plan.programmeId);
  const placeInProgramme =
    programme &&
    (plan.dayIndex === null
      ? t(`common.levels.${programme.level}`)
      : t('common.dayOf', { day: plan.dayIndex, days: programme.days }));
  const above = overline ?? placeInProgramme;

  return (
    <>
      {programme && <ProgrammeCover programme={programme} style={styles.cover} />}
      <Column gap="xs">
        {above ? (
          <Text preset="overline" color="accent">
            {above}
          </Text>
        ) : null}
        <Text preset="title" role="heading">
          {titleOf(plan)}
        </Text>
        <Text color="muted">{lengthOf(plan.exercises)}</Text>
        {restSec > 0 && plan.exercises.length > 1 && (
          <Text preset="caption" color="muted">
            {t('classes.includesRest', { rest: formats.duration(restSec) })}
          </Text>
        )}
      </Column>
      {programme?.kind === 'special' && programme.description !== '' && <Text>{programme.description}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.card } });
