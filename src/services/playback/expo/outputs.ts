import type { Outputs } from '../ports';
import { openAudioSession } from './audioSession';
import { openAudio } from './audioTrack';
import { speech } from './speech';
import { openVideo } from './videoTrack';

export const expoOutputs: Outputs = { openVideo, openAudio, openAudioSession, speech };
