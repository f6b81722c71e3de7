export const onboarding = {
  music: 'Your music, hands free',
  musicDetail: {
    permission:
      'The app looks for songs on this phone. Nothing is uploaded, and there is no account.',
    import: 'Import songs now, or put them in this app’s folder in Files. Nothing is uploaded.',
    folder:
      'Choose the folder that holds your songs. They stay where they are, and nothing is uploaded.',
  },
  musicAction: {
    permission: 'Allow access to music',
    import: 'Import songs',
    folder: 'Choose a music folder',
  },
  voice: 'Say what you want to hear',
  voiceDetail:
    'Allow the microphone now, so that the question does not come up while you drive. It opens only when you ask.',
  voiceAction: 'Allow the microphone',
  skip: 'Not now',
};

export const settings = {
  playback: 'Playback',
  evenLoudness: 'Even loudness',
  evenLoudnessDetail: 'Uses the ReplayGain and R128 tags in your files.',
  keyboard: 'Keyboard',
  keys: {
    Space: 'Play or pause',
    N: 'Next song',
    P: 'Previous song',
    '/': 'Search',
    V: 'Voice',
    Esc: 'Close, or leave a field',
  },
  privacy: 'Privacy',
  privacyNote:
    'No ads, no tracking and no account. Your library, playlists and history stay on this device. Only Spotify is contacted, and only if you connect it. The app keeps no recordings and no transcripts, but the system’s recogniser may send audio to its maker when it cannot work on the device.',
};
