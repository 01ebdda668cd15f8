import type { Exercise } from '../../domain/catalogue/exercise';
import { findSpokenLine, getPianoGain, type ScriptLine } from '../../domain/player/script';
import { loadVoice, type PlayerDependencies } from './loadTracks';
import { buildLocalizedScript } from './localizedScript';
import type { TrackLoader } from './TrackLoader';

/** The teacher's voice for one variant: the recorded track, or text-to-speech by choice or when that track fails. */
export class VoicePlayer {
  loader: TrackLoader | undefined;
  private readonly script: ScriptLine[];
  /** The line last sent to text-to-speech. An interrupted line is spoken again from its start. */
  private spokenLine: ScriptLine | undefined;

  constructor(
    private readonly dependencies: PlayerDependencies,
    private readonly exercise: Exercise,
  ) {
    this.script = buildLocalizedScript(exercise, dependencies.getSettings().textLanguage);
    this.applySettings();
  }

  applySettings(): void {
    const { phoneVoice, voiceVolume } = this.dependencies.getSettings();
    if (phoneVoice || voiceVolume === 0) {
      this.loader?.release();
      this.loader = undefined;
    } else {
      this.loader ??= loadVoice(this.dependencies, this.exercise);
    }
  }

  getPianoGain(positionSec: number): number {
    return this.dependencies.getSettings().voiceVolume > 0 ? getPianoGain(this.script, positionSec) : 1;
  }

  play(positionSec: number, speed: number): void {
    const { voiceVolume } = this.dependencies.getSettings();
    this.loader?.synchronizer?.setVolume(voiceVolume);
    this.loader?.synchronizer?.play(positionSec, speed);

    const hasRecording = this.loader !== undefined && this.loader.getStatus() !== 'failed';
    if (hasRecording || voiceVolume === 0) this.stopSpeech();
    else this.speakLine(findSpokenLine(this.script, positionSec), speed);
  }

  pauseAt(positionSec: number): void {
    this.loader?.synchronizer?.pauseAt(positionSec);
    this.stopSpeech();
  }

  release(): void {
    this.loader?.release();
    this.stopSpeech();
  }

  private speakLine(line: ScriptLine | undefined, rate: number): void {
    if (!line || line === this.spokenLine) return;
    this.spokenLine = line;
    const { textLanguage, voiceVolume } = this.dependencies.getSettings();
    this.dependencies.ports.outputs.speech.say(line.spokenText, { language: textLanguage, volume: voiceVolume, rate });
  }

  private stopSpeech(): void {
    if (this.spokenLine) this.dependencies.ports.outputs.speech.stop();
    this.spokenLine = undefined;
  }
}
