/** What Settings offers in place of the system's language. The first of a language is its default. */
export const VOICE_LANGUAGES = [
  'en-US',
  'en-GB',
  'en-AU',
  'en-IN',
  'es-ES',
  'es-MX',
  'fr-FR',
  'fr-CA',
  'de-DE',
  'pt-BR',
  'pt-PT',
] as const;

export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];
