export const shortcut = {
  title: 'Double-press Volume Up to speak',
  anywhere: 'Works while the app is open or playing. The volume still changes.',
  onScreenOnly: 'On this phone it works only while the app is on screen.',
  lockedPhone: 'Listen on a locked phone',
  lockedPhoneDetail:
    'Experimental. Adds a notification while music plays. The microphone opens only after a double press, and not at full volume.',
  notification: {
    title: 'Voice on a locked phone',
    text: 'Double-press Volume Up to speak.',
  },
};
