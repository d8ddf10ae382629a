/** An expected failure whose `message` is written for the user. It is shown, never reported. */
export class UserFacingError extends Error {}
