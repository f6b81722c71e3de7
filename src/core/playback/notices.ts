export type PlaybackNotice = { kind: 'queueReplaced' };
