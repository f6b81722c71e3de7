import { basicGrammar } from './basicGrammar';

export const spanish = basicGrammar({
  leadIn: 'por favor | oye | hola | puedes | podrías | puede | quiero | quisiera | me gustaría',
  by: 'de',
  fillers:
    'el la lo un una esta este a al de por favor gracias ahora poco más canción tema pista música reproducción pon reproduce ve ir',
  play: [
    '(reproduce|reproducir|pon|ponme|poner|toca|tocar|escuchar|oír) [la canción]',
    'Reproduce Harbor Lights',
  ],
  find: ['(busca|buscar|búscame|encuentra|encontrar) [la canción]', 'Busca Harbor Lights'],
  afterName: 'por favor',
  controls: {
    pause: ['[en] pausa | pausar | ^(para|parar|detén|detener|detente)', 'Pausa'],
    resume: [
      'reanuda | reanudar | continúa | continuar | (sigue|seguir) [reproduciendo|tocando] | ^(reproduce|reproducir) $',
      'Continúa',
    ],
    next: ['[pasa a la] (siguiente|próxima) | ^(salta|saltar|sáltate|pasa)', 'Siguiente canción'],
    previous: [
      '[vuelve a la] (anterior|previa) | [vuelve|volver] atrás | ^(retrocede|regresa|vuelve)',
      'Canción anterior',
    ],
    volumeUp: [
      '(sube|subir|súbele|aumenta|aumentar) [el|al] (volumen|sonido|la música) | más (volumen|alto|fuerte) | volumen arriba | súbelo',
      'Sube el volumen',
    ],
    volumeDown: [
      '(baja|bajar|bájale|reduce|disminuye) [el|al] (volumen|sonido|la música) | menos volumen | más bajo | volumen abajo | bájalo',
      'Baja el volumen',
    ],
    cancel: ['^(cancela|cancelar|olvídalo|déjalo)', 'Cancela'],
  },
  answers: {
    first: 'primera | primero | uno | sí',
    second: 'segunda | segundo | dos',
    third: 'tercera | tercero | tres',
    none: 'no | ninguna | ninguno',
  },
});
