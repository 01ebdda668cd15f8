declare module '@echogarden/espeak-ng-emscripten' {
  interface Speaker {
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    set_range(percent: number): void;
    set_volume(percent: number): void;
    /** Calls back with each run of samples before it returns. A truthy answer stops it. */
    synthesize(text: string, onSamples: (samples: Int16Array) => boolean | undefined): void;
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => Speaker }>;
}
