import { basicGrammar } from './basicGrammar';

const please = "s'il (te|vous) plaît";

export const french = basicGrammar({
  leadIn: `${please} | peux-tu | tu peux | pouvez-vous | est-ce que tu peux | je (veux|voudrais) | j'aimerais`,
  by: 'de | par',
  fillers:
    "le la un une ce cette à au de en sur s'il te vous plaît merci peu chanson morceau titre piste musique lecture mets mettre joue va",
  play: [
    '(joue|jouer|jouez|joue-moi|mets|mets-moi|mettre|lance|lancer|lis|écouter|écoute) [moi] [la chanson|le morceau]',
    'Joue Harbor Lights',
  ],
  find: [
    '(cherche|chercher|recherche|rechercher|trouve|trouver|trouve-moi) [la chanson]',
    'Cherche Harbor Lights',
  ],
  afterName: please,
  controls: {
    pause: ['pause | ^(arrête|arrêter|arrêtez|stop)', 'Pause'],
    resume: [
      'reprends | reprendre | reprenez | reprise | continue | continuer | ^(joue|lecture) $',
      'Reprends',
    ],
    next: [
      '[(passe|passer) (à la|au) [chanson|morceau|titre]] (suivant|suivante) | prochaine | prochain | ^(passe|passer|saute)',
      'Chanson suivante',
    ],
    previous: [
      '[reviens (à la|au) [chanson|morceau|titre]] (précédent|précédente) | ^(reviens|retour|revenir) [en arrière]',
      'Chanson précédente',
    ],
    volumeUp: [
      '(monte|monter|augmente|augmenter) [le] (son|volume) | [volume] plus fort',
      'Monte le son',
    ],
    volumeDown: [
      '(baisse|baisser|diminue|diminuer) [le] (son|volume) | [volume] moins fort',
      'Baisse le son',
    ],
    cancel: ['^(annule|annuler|laisse tomber)', 'Annule'],
  },
  answers: {
    first: 'premier | première | oui',
    second: 'deuxième | second | seconde | deux',
    third: 'troisième | trois',
    none: 'non | aucun | aucune',
  },
});
