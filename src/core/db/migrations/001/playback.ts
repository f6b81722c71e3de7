export const playback = ``;
