import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { Programme } from '../../domain/catalogue/programme';
import { findEnrollment } from '../../domain/goals/enrollment';
import { useEnrollments, useProposedGoals } from '../../hooks/goals/useGoals';
import { SectionHeader } from '../common/SectionHeader';
import { CourseCard } from './CourseCard';

/** The ballet courses in order, joined by a line. Unless one is active, the proposed one is marked. */
export function BalletPath({ courses }: { courses: readonly Programme[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const enrollments = useEnrollments();
  const proposedGoals = useProposedGoals();
  const hasActiveCourse = courses.some(({ id }) => findEnrollment(enrollments, id)?.state === 'active');
  return (
    <>
      <SectionHeader title={t('goals.path.title')} subtitle={t('goals.path.subtitle')} />
      <View>
        {courses.map((course, index) => (
          <Fragment key={course.id}>
            {index > 0 && <View style={styles.connector} />}
            <CourseCard
              goal={course}
              enrollment={findEnrollment(enrollments, course.id)}
              overline={t('goals.path.course', { number: index + 1, total: courses.length })}
              isProposed={!hasActiveCourse && proposedGoals.includes(course)}
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  connector: { alignSelf: 'center', width: space.xxs, height: space.lg, backgroundColor: colors.accent },
}));
