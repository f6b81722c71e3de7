export type SpotifyNotice = { kind: 'streamingRefused'; reason: string };
