import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import legsAndHips from '../../../assets/covers/kneeling.webp';
import core from '../../../assets/covers/lying.webp';
import fullBody from '../../../assets/covers/standing.webp';
import arms from '../../../assets/focuses/arms-overhead.webp';
import backAndPosture from '../../../assets/focuses/cambre.webp';
import feet from '../../../assets/focuses/demi-pointe.webp';
import { makeStyles } from '../../context/ThemeContext';
import { FOCUSES, type Focus } from '../../domain/catalogue/vocabulary';
import { ChoiceChips } from '../common/Chips';
import { haptics } from '../common/haptics';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsLargeText, useIsShortWindow } from '../common/windowLayout';

const PICTURES: Record<Focus, number> = { fullBody, legsAndHips, backAndPosture, arms, core, feet };

/** Picture tiles, or chips where large text or a short window leaves no room for pictures. */
export function FocusPicker({ value, onChange }: { value: Focus; onChange: (focus: Focus) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const options = FOCUSES.map((focus) => ({ value: focus, label: t(`builder.focuses.${focus}`) }));

  if (isLargeText || isShortWindow) {
    return <ChoiceChips label={t('builder.focus')} options={options} value={value} onChange={onChange} />;
  }

  function selectFocus(focus: Focus) {
    haptics.select();
    onChange(focus);
  }

  return (
    <View role="radiogroup" aria-label={t('builder.focus')} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectFocus(option.value)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <View aria-hidden style={styles.picture}>
              <Image source={PICTURES[option.value]} style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.label}>
              <Text preset="label" color={isSelected ? 'onAccent' : 'text'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: '30%', flexGrow: 1, padding: space.xxs, borderRadius: radius.card, backgroundColor: colors.tint },
  selected: { backgroundColor: colors.accent },
  picture: { aspectRatio: 1, borderRadius: radius.card - space.xxs, overflow: 'hidden' },
  label: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
}));
