import { basicGrammar } from './basicGrammar';

export const german = basicGrammar({
  leadIn: 'bitte | hey | hallo | kannst du | könntest du',
  by: 'von',
  fillers:
    'der die das den dem dieses diesen ein es zum bitte danke mal jetzt etwas bisschen lied song titel stück musik wiedergabe mach mache spiel spiele spielen geh gehe ab',
  play: [
    '(spiel|spiele|spielen|abspielen) [mir] [bitte|mal] [das lied|den song]',
    'Spiele Harbor Lights',
  ],
  find: ['(such|suche|suchen|finde|finden) [nach]', 'Suche Harbor Lights'],
  afterName: 'ab | bitte',
  controls: {
    pause: [
      'pause | pausiere | pausieren | anhalten | stopp | stoppe | stoppen | ^halt [die musik] [an]',
      'Pause',
    ],
    resume: [
      'weiter | weiterspielen | weitermachen | fortsetzen | fortfahren | setze * fort | ^abspielen $',
      'Weiter',
    ],
    next: [
      'nächstes | nächster | nächsten | nächste | überspringen | überspringe',
      'Nächstes Lied',
    ],
    previous: [
      '[zurück zum] (vorheriges|vorheriger|vorherigen|voriges|vorigen|letztes lied) | zurück',
      'Vorheriges Lied',
    ],
    volumeUp: [
      'lauter [machen] | lautstärke (hoch|erhöhen|rauf) | erhöhe [die] lautstärke',
      'Lauter',
    ],
    volumeDown: [
      'leiser [machen] | lautstärke (runter|verringern|senken) | verringere [die] lautstärke',
      'Leiser',
    ],
    cancel: ['^(abbrechen|abbruch|vergiss es)', 'Abbrechen'],
  },
  answers: {
    first: 'erste | erstes | ersten | eins | ja',
    second: 'zweite | zweites | zweiten | zwei',
    third: 'dritte | drittes | dritten | drei',
    none: 'nein | keins | keines | keiner',
  },
});
