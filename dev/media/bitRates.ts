/** In kbit/s. With the mp4's index they total less than 2 MB for a minute of class. */
export const BIT_RATES = { maxVideo: 188, voice: 24, piano: 48 } as const;
