import { useQuery } from '@tanstack/react-query';
import type { Language } from '../../domain/language';
import { checkVoiceAvailability } from '../../services/playback/expo/speech';

/** True until the device reports otherwise. Refetched on each return to the app, since the learner may have installed a voice. */
export function useHasPhoneVoice(language: Language): boolean {
  const { data = true } = useQuery({
    queryKey: ['hasPhoneVoice', language],
    queryFn: () => checkVoiceAvailability(language),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  return data;
}
