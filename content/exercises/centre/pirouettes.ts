import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, demiPlie, leg, releve, stand, through, type Pose } from '../../poses';

const prepared: Pose = { ...stand.fifth, ...arms(arm.front, arm.side) };
const turning: Pose = { ...stand.fifth, ...releve, rightLeg: leg.retire(), ...arms(arm.front) };

export const PIROUETTES: ExerciseEntry[] = [
  {
    id: 'pirouette-en-dehors-from-fifth',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance'],
    title: {
      en: 'Pirouette en dehors from fifth',
      nl: 'Pirouette en dehors uit de vijfde',
      ru: 'Пируэт ан деор из пятой позиции',
    },
    aliases: ['pirouette', 'turn', 'пируэт', 'тур'],
    setup: {
      en: 'Right foot in front, right arm rounded, left arm wide.',
      nl: 'Rechtervoet voor, rechterarm rond, linkerarm opzij.',
      ru: 'Правая нога впереди, правая рука перед собой, левая в сторону.',
    },
    cues: [
      {
        en: 'Bend, spring up with the toes at the knee, and turn to the right. Close in front.',
        nl: 'Buig, veer op met je tenen bij je knie en draai rechtsom. Sluit voor.',
        ru: 'Плие, подъём с носком у колена и поворот вправо. Закройте ногу вперёд.',
      },
      {
        en: 'Your eyes leave last and come back first.',
        nl: 'Je ogen vertrekken als laatste en zijn als eerste terug.',
        ru: 'Взгляд уходит последним и возвращается первым.',
      },
      {
        en: 'Now to the left. Push from both feet, without winding up the arms.',
        nl: 'Nu linksom. Zet af met beide voeten, zonder je armen op te zwaaien.',
        ru: 'Теперь влево. Толкайтесь двумя ногами, без замаха руками.',
      },
      {
        en: 'Think of going up, and the turn will come.',
        nl: 'Denk omhoog, dan komt de draai vanzelf.',
        ru: 'Стремитесь вверх, и поворот получится сам.',
      },
    ],
    easier: {
      en: 'Rise and balance without turning.',
      nl: 'Kom omhoog en balanceer zonder te draaien.',
      ru: 'Поднимайтесь и держите равновесие без поворота.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'front',
      poster: 3.75,
      keys: [
        at(0, prepared, { hold: 1 }),
        at(2, { ...prepared, ...demiPlie }),
        through(2.5, { ...turning, rightLeg: leg.lowRetire() }, { turn: 40 }),
        at(3.75, turning, { turn: 320, hold: 0.25 }),
        at(5, { ...stand.fifth, ...demiPlie, ...arms(arm.offered) }),
        at(6, { ...stand.fifth, ...arms(arm.side) }, { hold: 1 }),
      ],
    },
  },
];
