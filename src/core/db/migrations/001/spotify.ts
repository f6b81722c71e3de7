export const spotify = ``;
