import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassPlan } from '../../domain/classes/request';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useClassTitle } from '../../hooks/classes/useClassTitle';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { radius } from '../../theme/tokens';
import { PictureHeader } from '../common/PictureHeader';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { DayTitle } from '../goals/DayTitle';
import { ClassCollage, MIN_COLLAGE_EXERCISE_COUNT } from './ClassCollage';

export function ClassHeading({ plan, overline }: { plan: ClassPlan; overline?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const catalogue = useCatalogue();
  const getTitle = useClassTitle();
  const formatLength = useClassLength();
  const restSec = useAppSelector(selectRestSec);
  const programme = plan.programmeId === null ? undefined : catalogue.getProgramme(plan.programmeId);
  const programmeOverline =
    programme &&
    (plan.dayIndex === null
      ? t(`common.levels.${programme.level}`)
      : t('common.dayOf', { day: plan.dayIndex, days: programme.days }));
  const overlineText = overline ?? programmeOverline;
  const collage = plan.exercises.length >= MIN_COLLAGE_EXERCISE_COUNT && <ClassCollage exercises={plan.exercises} />;
  const picture = programme ? <ProgrammeCover programme={programme} style={styles.cover} /> : collage;

  const titles = (
    <>
      {overlineText ? (
        <Text preset="overline" color="accent">
          {overlineText}
        </Text>
      ) : null}
      <Text preset="title" role="heading">
        {getTitle(plan)}
      </Text>
      {programme && plan.dayIndex !== null && <DayTitle programmeId={programme.id} dayIndex={plan.dayIndex} />}
      <Text color="muted">{formatLength(plan.exercises)}</Text>
      {restSec > 0 && plan.exercises.length > 1 && (
        <Text preset="caption" color="muted">
          {t('classes.includesRest', { rest: formats.duration(restSec) })}
        </Text>
      )}
    </>
  );

  return (
    <>
      {picture ? <PictureHeader picture={picture}>{titles}</PictureHeader> : <Column gap="xs">{titles}</Column>}
      {programme?.kind === 'special' && programme.description !== '' && <Text>{programme.description}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.card } });
