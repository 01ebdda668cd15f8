import type { TermId } from '../../../../content/terms';
import type { Illustration } from '../illustration';
import { BARRE } from './barre';
import { BASICS } from './basics';
import { JUMPS } from './jumps';
import { POSES } from './poses';
import { STEPS } from './steps';

export const ILLUSTRATIONS: Record<TermId, Illustration> = { ...BASICS, ...BARRE, ...POSES, ...STEPS, ...JUMPS };
