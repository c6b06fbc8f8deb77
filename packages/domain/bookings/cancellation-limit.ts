/** This many cancellations of accepted rides in an hour block an account's rides now. */
export const MAX_CANCELLATION_COUNT = 5;
