/** In eSpeak's alphabet, where `;` softens a consonant and `'` stresses the vowel after it. */
const CONSONANTS: Record<string, string> = {
  б: 'b',
  в: 'v',
  г: 'g',
  д: 'd',
  ж: 'Z',
  з: 'z',
  й: 'j',
  к: 'k',
  л: 'l',
  м: 'm',
  н: 'n',
  п: 'p',
  р: 'r',
  с: 's',
  т: 't',
  ф: 'f',
  х: 'x',
  ц: 'ts',
  ч: 'tS;',
  ш: 'S',
  щ: 'S;',
};
const VOWELS: Record<string, { stressed: string; weak: string }> = {
  а: { stressed: 'A', weak: 'a' },
  е: { stressed: 'e', weak: 'i' },
  ё: { stressed: '8', weak: '8' },
  и: { stressed: 'i', weak: 'I' },
  о: { stressed: 'o', weak: 'V' },
  у: { stressed: 'u', weak: 'u' },
  ы: { stressed: 'y', weak: 'y' },
  э: { stressed: 'E', weak: 'E' },
  ю: { stressed: 'u"', weak: 'u"' },
  я: { stressed: 'A', weak: 'a' },
};
const VOICELESS: Record<string, string> = { б: 'п', в: 'ф', г: 'к', д: 'т', ж: 'ш', з: 'с' };
const AFTER_HARD_HISS: Record<string, string> = { е: 'э', и: 'ы' };

/** eSpeak ignores stress marks in text, so a word with a capital for its stressed vowel is given to it as phonemes. */
export function russianPhonemes(marked: string): string {
  const word = marked.toLowerCase();
  return [...word]
    .map((letter, index) => {
      const [before, after] = [word.charAt(index - 1), word.charAt(index + 1)];
      return letter in VOWELS ? vowel(letter, before, marked[index] !== letter) : consonant(letter, before, after);
    })
    .join('');
}

function vowel(letter: string, before: string, isStressed: boolean): string {
  const sounds = VOWELS[(/[жцш]/.test(before) && AFTER_HARD_HISS[letter]) || letter];
  const glide = /[еёюя]/.test(letter) && !(before in CONSONANTS) ? 'j' : '';
  return glide + (isStressed ? `'${sounds?.stressed}` : sounds?.weak);
}

function consonant(letter: string, before: string, after: string): string {
  const sound = CONSONANTS[(after === '' && VOICELESS[letter]) || letter] ?? '';
  if (/[бвгдзклмнпрстфх]/.test(letter) && /[еёиюяь]/.test(after)) return `${sound};`;
  // A hard r needs a trace of a vowel to start its trill.
  return letter === 'р' && !(before in VOWELS) ? '@-r' : sound;
}
