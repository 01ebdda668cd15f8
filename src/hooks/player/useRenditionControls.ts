import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackSnapshot } from '../../context/PlaybackContext';
import { useServices } from '../../context/ServicesContext';
import { getRaisedConcerns } from '../../domain/adaptation/concerns';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getVariantFields, type Variant } from '../../domain/catalogue/variant';
import { isSameRendition, type Rendition } from '../../domain/player/rendition';
import { saveRecords } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { selectCanPlayVariant } from '../../state/selectors/downloads';
import { useConcernNames } from '../classes/useConcernNames';
import { usePlayerNotice } from './usePlayerNotice';
import { useStepState } from './useStepState';

export interface RenditionToggleState {
  type: 'easier' | 'angle';
  isOn: boolean;
  isLoading: boolean;
  /** The device is offline, and the other rendition is not downloaded. */
  needsNetwork: boolean;
  onToggle: () => void;
}

export interface RenditionControls {
  easier: RenditionToggleState;
  /** Null if the exercise has no second angle. */
  angle: RenditionToggleState | null;
  notice: string | null;
  /** Easier is on without an easier video, so the `easier` text replaces the caption. */
  showsEasierText: boolean;
}

/** Without a media store a switch changes only the text, so it is always possible. */
function useCanSwitchTo(exercise: Exercise, target: Rendition): boolean {
  const { media } = useServices();
  const isPlaying = usePlaybackSnapshot(({ rendition }) => isSameRendition(rendition, target));
  return useAppSelector(
    (state) => !media || isPlaying || selectCanPlayVariant(state, exercise, target.variant, target.angle),
  );
}

/** The state and handlers of the Easier and Angle switches for the current exercise. */
export function useRenditionControls(exercise: Exercise): RenditionControls {
  const { t } = useTranslation();
  const { media } = useServices();
  const dispatch = useAppDispatch();
  const controller = usePlaybackController();
  const formatConcerns = useConcernNames();
  const concerns = useAppSelector(selectConcerns);
  const [notice, setNotice] = usePlayerNotice();
  const [showsEasierText, setShowsEasierText] = useStepState<boolean>(null);

  const playing = usePlaybackSnapshot(({ rendition }) => rendition);
  const requested = usePlaybackSnapshot(({ pendingRendition }) => pendingRendition) ?? playing;
  const isEasierOn = requested.variant === 'easier' || showsEasierText === true;
  const otherVariant: Variant = isEasierOn ? 'standard' : 'easier';
  const otherAngle = requested.angle === 'main' ? 'alternate' : 'main';
  const canSwitchVariant = useCanSwitchTo(exercise, { variant: otherVariant, angle: 'main' });
  const canKeepAngle = useCanSwitchTo(exercise, { ...requested, variant: otherVariant });
  const canSwitchAngle = useCanSwitchTo(exercise, { ...requested, angle: otherAngle });

  /** Resolves to false, and shows why, if the current rendition has to stay. */
  async function trySwitch(target: Rendition, isAvailable: boolean): Promise<boolean> {
    const hasFailed = !isAvailable || (await controller.switchRendition(target)) === 'failed';
    if (hasFailed) setNotice(t(isAvailable ? 'player.switchFailed' : 'player.notDownloaded'));
    return !hasFailed;
  }

  function getGoEasyWarning(variant: Variant): string | null {
    const raisedConcerns = getRaisedConcerns(exercise, variant, concerns);
    return raisedConcerns.length > 0 ? t('player.goEasyWarning', { concerns: formatConcerns(raisedConcerns) }) : null;
  }

  async function toggleVariant() {
    dispatch(saveRecords('variantChoices', { id: exercise.id, variant: otherVariant }));
    setShowsEasierText(false);
    setNotice(getGoEasyWarning(otherVariant));
    const target: Rendition = { variant: otherVariant, angle: canKeepAngle ? requested.angle : 'main' };
    if (!(await trySwitch(target, canSwitchVariant || canKeepAngle))) setShowsEasierText(otherVariant === 'easier');
  }

  const hasVariant = exercise.easierVariant !== null;
  const hasSecondAngle = media !== undefined && getVariantFields(exercise, requested.variant).alternateVideoId !== null;
  const easier: RenditionToggleState = {
    type: 'easier',
    isOn: isEasierOn,
    isLoading: requested.variant !== playing.variant,
    needsNetwork: hasVariant && !canSwitchVariant,
    onToggle: () => (hasVariant ? void toggleVariant() : setShowsEasierText(!isEasierOn)),
  };
  const angle: RenditionToggleState = {
    type: 'angle',
    isOn: requested.angle === 'alternate',
    isLoading: requested.angle !== playing.angle,
    needsNetwork: !canSwitchAngle,
    onToggle: () => void trySwitch({ ...requested, angle: otherAngle }, canSwitchAngle),
  };
  return { easier, angle: hasSecondAngle ? angle : null, notice, showsEasierText: showsEasierText === true };
}
