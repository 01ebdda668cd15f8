/** How the dancer holds the chair that serves as her barre. */
export type BarreGrip = 'oneHand' | 'bothHands';
