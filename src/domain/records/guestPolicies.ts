/** Lower than the timestamp of any record that an account holds. */
export const FALLBACK_TIMESTAMP = 0;

/** Sets the precedence of a guest's record over an account's, by returning the timestamp with which it is merged. */
export type GuestPolicy = (times: { updatedAt: number; signedInAt: number }) => number;

export const preferAccount: GuestPolicy = () => FALLBACK_TIMESTAMP;
export const preferLatest: GuestPolicy = ({ updatedAt }) => updatedAt;
export const preferGuest: GuestPolicy = ({ signedInAt }) => signedInAt;
