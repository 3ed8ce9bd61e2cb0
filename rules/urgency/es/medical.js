import { BREAK } from '../pattern.js';
import { BUS, CAR, CHILD, WHOM } from './words.js';

const FACE = '(garganta|lengua|labios|cara|boca|ojos)';
const BONE =
  '(brazo|pierna|cuello|nariz|muneca|tobillo|hueso|mano|pie|cabeza|costillas?|dedo|clavicula)';

export default {
  breathing: [
    `(respira|respiran|respirar|respirando|respiracion)|no puede tragar`,
    `(falta|sin|agarra|entra) (el |de )?aire(?! acondicionado )|(ahog|asfixi|atragant|sofoc)\\w+|se le atoro ~ ~ garganta`,
    `(puso|poniendo|pone|esta|labios|cara) (muy )?(morad[oa]s?|azul|azules)`,
    `(ataque|crisis) (de |al |del )?(asma|asmatic[oa]|corazon|cardiaco|panico|ansiedad)|infarto|paro (cardiaco|respiratorio)|derrame|golpe de calor|hipotermia`,
    `(dolor|duele|duele mucho) (de |en )?(el )?pecho|(no tiene|sin) pulso`,
  ],
  unconscious: [
    `(desmay\\w+|inconsciente|desvanecio|desplomo|colapso)|perdio (el|la) (conocimiento|conciencia|sentido)`,
    `no (reacciona|despierta|vuelve en si)|no (l[oa] )?(puedo|podemos|pueden) despertar\\w*|(${CHILD}|chofer|y|cayo) no (se mueve|responde(?! (el|mis|los|al) ))`,
    `se (me |nos )?(muere|esta muriendo|va a morir)|esta (muert[oa]|muriendo|grave|muy grave)`,
    `(bajo|subio|bajon de|baja de) (el |la |mucho el )?(azucar|glucosa)|(azucar|glucosa) (muy )?(baj[oa]|alt[oa])|hipoglucemia`,
    `no (abre los ojos|se levanta|contesta ni)|tirad[oa] en (el|la) (piso|suelo|calle|carretera)|(se puso|esta|se siente) muy mal|se (me )?(privo|descompenso)`,
  ],
  allergy: [
    `anafila\\w+|(dio|dando) (una )?(alergia|reaccion)|(reaccion|ataque|crisis|shock) (alergic[oa]|de alergia|grave|fuerte)`,
    `(hinch|inflam|cerr|cierr)\\w+ ~ ${FACE}|${FACE} ~ (hinch|inflam|cerrad|cerrand)\\w+|se esta hinchando|(lleno|llena) de ronchas`,
    `(necesita|usar|usen|ponganle|pusieron|denle|usaron) ~ (epipen|epinefrina)|necesita ~ (inhalador|insulina) (ya|ahora|urgente)`,
    `(comio|pico|picaron|dieron) ~ ~ ~ alergic[oa]|alergic[oa] ~ ~ (comio|pico|picaron|dieron)`,
  ],
  seizure: [
    `(convuls\\w+|(ataque|crisis) (epileptic[oa]|de epilepsia)|(dio|dando|teniendo|tiene) un ataque|espuma|ojos en blanco|no (para|deja) de (temblar|vomitar))`,
  ],
  injury: [
    `(sangr(e|a|an|ando|ado)|desangr\\w+|ensangrentad[oa]|hemorragia|herid[oa]s?|malherid[oa]|lesionad[oa]s?|lastimad[oa]s?|atropell\\w+|arroll\\w+|fractur\\w+|descalabr\\w+)`,
    `(golpeo|pego|abrio|partio|golpe|corto) ~ ~ (cabeza|frente)|se (lastimo|golpeo|corto|quemo) (muy|mucho|feo|fuerte|bien)`,
    `(rompio|quebro|partio|disloco) (el|la|un|una|las) ${BONE}|${BONE} (rot|quebrad)[oa]`,
    `(se cayo|cayo|se tiro|empujaron) (del|debajo del|bajo el|de la|por la) (${BUS}|ventana)|no (se puede|puede) (mover|levantar|parar)\\w*|no siente (las|los)`,
    `(${CAR}|${BUS}) (le pego|golpeo|avento|arrastro) ${WHOM}|(le pego|l[oa] (golpeo|avento|arrastro)) (un|una|el) (${CAR}|${BUS})|paso por encima`,
    `(perro|vibora|serpiente) ~ (mordio|mordiendo|ataco|atacando)|(mordio|ataco) (un|una) (perro|vibora|serpiente)|(grita|gritando|llorando) de dolor`,
    `(golpead[oa]s?|machuc\\w+|aplast\\w+|de encuentro)|no mueve (el|la|los|las)|debajo (del ${BUS}|de la llanta)|(llevan|llevaron|llevando|llevar\\w*) ~ (al hospital|a urgencias|a emergencias)|mucho dolor`,
  ],
  overdose: [
    `(sobredosis|envenen\\w+|veneno|intoxic\\w+|drogad[oa]|drogaron|fentanilo|se trago|ingirio)`,
    `(tomo|comio|dieron) (unas|muchas|varias|todas|un frasco|el frasco|una|demasiad\\w+|\\d+) ~ (pastillas?|pildoras|medicinas?|drogas?|gomitas)`,
    `(tomo|bebio) (cloro|lejia|gasolina|alcohol|droga)|tomo pastillas (${BREAK}|y|en|de)`,
  ],
};
