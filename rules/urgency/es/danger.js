import { BREAK } from '../pattern.js';
import { BUS, CAR, STRANGER, WHOM } from './words.js';

const PLEA =
  '(por|favor|porfavor|porfa|xfavor|alguien|dios|mio|ay|ya|rapido|urgente|necesito|necesitamos|ayuda|que|es)';

export default {
  crash: [
    `(choco|chocar|chocan|chocando|chocamos|chocaron|chocado|volcar\\w*|estrellar\\w*|choque|accidente|accidento|accidentaron|colision|volco|volcaron|volcado|volcada|volcadura|estrello|estrellaron|impacto contra)`,
    `se (volteo|voltio|dio vuelta|desbarranco|hunde|esta hundiendo)|(salio|cayo) (de la|del) (carretera|camino|calle|via|puente|pista)|(cayo|fue|esta) (a|al|en|por) (un |una |el |la )?(barranco|zanja|rio|canal|cuneta|lago)`,
    `(${CAR}) ~ (pego|golpeo|embistio|dio) al ${BUS}|le pegaron al ${BUS}|sin frenos|fallaron los frenos|(atorado|parado|detenido) en las vias|(entrando|metiendo) (el )?agua`,
  ],
  fire: [
    `(fuego|incendi\\w+|(en|hay|veo|salen) llamas|humo|humeando|lumbre|(en|cogio) candela|quemando|quemandose|se quema|ardiendo|explosion|exploto)`,
    `${BUS} se (quemo|prendio)|se (quemo|prendio) el ${BUS}|(huele|olor) a (gas|gasolina|quemado)|fuga de (gas|gasolina)`,
  ],
  violence: [
    `(pistolas?|armas?(?= (${BREAK}|de|en|y|blanca) )|un arma|armad[oa]s?|rifle|escopeta|revolver|cuchillos?|navajas?|machete|bomba|balas?)`,
    `(tiroteo|balacera|balazos?|disparos?|dispararon|disparando|balearon|tiros|tirador|apunal\\w+|acuchill\\w+|punalada)`,
    `(matar|matarl[oa]s?|matarse|matarnos|mataron|matando|suicid\\w+|quitarse la vida|se quiere morir|quiere morirse|de muerte)`,
    `(estan?|siguen?) (pegando|golpeando|pateando|atacando|agrediendo|lastimando|amenazando)|(golpearon|golpeando|atacaron|agredieron|agredio|patearon|amenazaron|amenazo|le pegaron) ${WHOM}|l[oa] (golpearon|atacaron|agredieron)|(amenaz\\w+|golpiza|a golpes|atacando|atacaron|paliza|ahorc\\w+|estrangul\\w+|asalt\\w+)`,
    `(chofer|conductora?|asistente|ayudante|${STRANGER}) ~ (le pego|golpeo|cacheteo|l[oa] toco|toco ${WHOM}|tocando ${WHOM})|(abus(o|aron|ando) (de|sexual\\w*)|manose\\w+|partes (intimas|privadas))`,
    `(chofer|conductora?) ~ (borrach[oa]|ebri[oa]|tomad[oa]|alcohol|dormid[oa]|se durmio)|manejando (borrach|ebri|tomad)[oa]|pelea (fuerte|en el ${BUS})|se estan peleando`,
  ],
  cryForHelp: [
    `(auxilio|emergencia|ambulancia|paramedicos?|vida o muerte|(en|corre|corren) (grave )?peligro)`,
    `${BREAK}( ${PLEA}){0,4} (ayuda|ayudenme|ayudeme|ayudame|ayudennos|ayudenos|ayuden|socorro|me ayude)( ${PLEA}){0,4}(?= ${BREAK} )`,
    `(manden|mande|envien|pidan|pidiendo|pide) (ayuda|socorro)|ayuda (urgente|ya|rapido|ayuda)|${BREAK} socorro (mi|se|por|el)`,
    `(llamen|llame|llamar|llama|llamando|hablen|manden|avisen) (a la|a los|al|la|una|a una) (policia|bomberos|patrulla|112)`,
    `algo (malo|terrible|grave|horrible) (le )?(paso|ha pasado)|paso algo (malo|terrible|grave|horrible)`,
    `${BREAK}( ${PLEA}){0,3} urgente( ${PLEA}){0,3}(?= ${BREAK} )|muy urgente|(ayuda|atencion) medica|(ayudenme|ayudennos) (mi|por|se|no)|(necesita|necesitan) ayuda(?= ${BREAK} )`,
  ],
};
