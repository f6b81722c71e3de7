/** Runs in every page before the app, so that no test can reach a real speech service. */
export function installSpeechRecognition() {
  Object.assign(window, { SpeechRecognition: undefined, webkitSpeechRecognition: undefined });
}
