/** Where secure storage holds `{ token, userId }`. This is a stored format. */
export const CREDENTIALS_KEY = 'peakward.credentials';
