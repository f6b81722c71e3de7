import { basicGrammar } from './basicGrammar';

export const portuguese = basicGrammar({
  leadIn: 'por favor | olá | oi | [você] (pode|poderia) | podes | [eu] (quero|queria|gostaria de)',
  by: 'de | do | da | dos | das',
  fillers:
    'o a um uma esta essa de por favor obrigado obrigada agora pouco música canção faixa reprodução toca tocar toque vai ir',
  play: [
    '(toca|tocar|toque|reproduz|reproduzir|reproduza|põe|coloca|coloque|bota|ouvir|escutar) [a (música|canção)]',
    'Toca Harbor Lights',
  ],
  find: [
    '(procura|procurar|procure|busca|buscar|busque|pesquisa|pesquisar|pesquise|encontra|encontrar|encontre) [por]',
    'Procura Harbor Lights',
  ],
  afterName: 'por favor',
  controls: {
    pause: ['pausa | pausar | pause | ^(para|parar|pare) [a música] [por favor] $', 'Pausa'],
    resume: [
      'continua | continuar | continue | retoma | retomar | retome | ^(toca|tocar|reproduzir) $',
      'Continua',
    ],
    next: [
      '[(passa|pula|vai) para a] (próxima|próximo|seguinte) | ^(pula|pular|pule|salta|saltar|passa|avança|avançar)',
      'Próxima música',
    ],
    previous: [
      '[(volta|voltar) para a [música|faixa]] anterior | ^(volta|voltar|volte) [atrás]',
      'Música anterior',
    ],
    volumeUp: [
      '(aumenta|aumentar|aumente|sobe|subir) [o] (volume|som) | mais (alto|volume)',
      'Aumenta o volume',
    ],
    volumeDown: [
      '(diminui|diminuir|diminua|baixa|baixar|abaixa|abaixar|abaixe) [o] (volume|som) | mais baixo | menos volume',
      'Diminui o volume',
    ],
    cancel: ['^(cancela|cancelar|cancele|esquece)', 'Cancela'],
  },
  answers: {
    first: 'primeira | primeiro | sim',
    second: 'segunda | segundo | dois | duas',
    third: 'terceira | terceiro | três',
    none: 'não | nenhuma | nenhum',
  },
});
