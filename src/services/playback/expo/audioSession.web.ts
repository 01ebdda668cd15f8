import type { OpenAudioSession } from '../ports';

/** A web page has no control over the audio of other apps. */
export const openAudioSession: OpenAudioSession = () => ({ update() {}, close() {} });
