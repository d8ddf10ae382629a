/**
 * The `windowSize` of a long list, in screen heights. React Native's default of 21 keeps the
 * JavaScript thread rendering hundreds of unseen rows after the list opens.
 */
export const LIST_WINDOW_SIZE = 5;
