export const MAX_TITLE_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 200_000;
export const MAX_ESTIMATE_MIN = 24 * 60;
