import { BREAK } from '../pattern.js';
import { BUS, CAR, CHILD, NAME, STRANGER, WHO, WHOM } from './words.js';

const STILL = '( todavia| aun| sigue| ya)?';
const NO_OBJECT = '(?! (el|la|los|las|su|sus|un|una|mi (?!hij|nin)\\w+) )';

export default {
  missingChild: [
    `no (encuentro|encontramos|encuentran|hallo|hallamos|localizo|ubico|(puedo|podemos|pueden|logro) (encontrar|localizar|hallar|ubicar)) ${WHOM}`,
    `no (lo|la|los|las) (encuentro|encontramos|encuentran|hallo|hallamos|localizo|(puedo|podemos|pueden) (encontrar|localizar))|no (puedo|podemos|pueden) (encontrar|localizar)l[oa]s?`,
    `(desaparecid[oa]s?|desaparecio|desaparecieron|extraviad[oa]s?|alerta amber)`,
    `(se( me| nos| les)? (perdio|extravio|escapo|ha perdido)|se perdieron)${NO_OBJECT}|(perdio|extravio|escapo) (el|la|un|una|mi) ${CHILD}`,
    `(${WHO} (esta|estan|anda|sigue)|${CHILD}) perdid[oa]s?|(perdieron|perdi) ${WHOM}`,
    `donde (\\w+ )?(esta|estan|anda|quedo|dejaron a|dejo a|tienen a) ((mi|mis|el|la|los|las) ${CHILD}|${NAME}(?= ${BREAK} ))`,
    `(no|nadie) (se|sabe|sabemos|saben) (en )?donde (esta|estan|anda|quedo|se fue|l[oa] dejaron)(?! (el|la|su) (?!nin))`,
    `(no|nadie) (se|sabe|sabemos|saben) nada de (el|ella|mi ${CHILD})|nadie (l[oa] (ha visto|vio)|(ha visto|vio) ${WHOM})|ni rastro`,
    `(no|nunca) (se )?(bajo|ha bajado|bajaron)`,
    `${WHO}${STILL}( y)? (no|nunca) (ha |han )?(llego|llega|llegado|llegaron|llegan|regreso|regresa|regresado|volvio|vuelve|vuelto|aparece|aparecen|aparecio|aparecido)(?! (a tiempo|el|la|los|a la parada) )`,
    `(no|nunca) (ha |han )?(llego|llega|llegado|regreso|regresa|regresado|volvio|aparece) (mi|mis|el|la) ${CHILD}`,
    `${WHO} sigue sin (llegar|aparecer|volver|regresar)|por (ningun lado|ninguna parte)|(buscamos|busque|buscado) por todos lados`,
    `no (venia|estaba|iba|viene|esta) en el ${BUS}|${CHILD} no (venia|estaba|esta (aqui|en (la )?(casa|escuela|parada)))|(llego|paso|vino) sin (mi|el|la) ${CHILD}`,
    `(bajaron|dejaron|bajo|dejo) ~ (parada|lugar|direccion) (equivocad[oa]|incorrect[oa])|(salio|se fue) corriendo`,
    `(bajaron|llegaron) ~ (menos|excepto|pero no)|${WHO} nada que (llega|aparece|regresa|baja)|no (l[oa]s?) (vio|vieron|ha visto|han visto|he visto|veo por)`,
    `no (se|sabemos|saben) nada de ${NAME}|a quien (le |se l[oa] )?(entregaron|entrego|dieron)|quien (se llevo|recogio|tiene) ${WHOM}`,
    `(buscando|buscamos|busco) ${WHOM}|me falta (mi|un|una|el|la) ${CHILD}|que le paso a mi ${CHILD}|tampoco esta(?= ${BREAK} )|${WHO} (ya )?(deberia|debia|debio|tenia que) (haber llegado|estar en|llegar)`,
    `(no|nunca) (ha )?(llego|llegado|regreso|regresado|volvio|vuelto) a (la )?casa|${WHO} no esta(?= ${BREAK} )|(el )?${BUS} (llego|venia|paso) vacio`,
    `(ha|han) visto ${WHOM}|(alguien|ustedes) (vio|vieron|tiene|tienen) ${WHOM}|(aqui|aca) no esta(?= ${BREAK} )`,
  ],
  abduction: [
    `(un|una|unos) desconocid[oa]s?|un extrano|(secuestr\\w+|rapt(o|ar|aron|ad[oa])|rehen\\w*|violaron|violo|violacion|pedofilo)`,
    `${STRANGER} ~ (se (l[oa]s? )?(llevo|llevaron|esta llevando|robo)${NO_OBJECT}|(l[oa]s? )?(agarro|jalo|subio|metio|recogio)${NO_OBJECT})`,
    `se (l[oa]s? )?(llevo|llevaron) (un|una|unos) (${STRANGER}|senor|senora)`,
    `(se|me) (robaron|llevaron|robo|quitaron) ${WHOM}(?! (a|al) )|se l[oa] (robaron|llevaron)(?! (a|al) )`,
    `(intento|intentaron|intentando|trato de|trataron de|tratando de|quiso|quisieron|quiere|quieren) (llevarse|robarse|robar|agarrar|jalar) ${WHOM}|(quiso|quisieron|intento|intentaron) llevarsel[oa]|se l[oa] (quiso|quisieron|quieren) (llevar|robar)`,
    `(fue|subio|iba|va) ~ ~ (con|de) (un|una|unos) (desconocid|extran)\\w+|(fue|subio) ~ ~ con alguien que no|(subio|subieron|metieron) a (un|una) ${CAR}`,
    `(${STRANGER}|${CAR}) ~ (siguiendo|persiguiendo|sigue|persigue|siguio|acosando)|l[oa]s? (estan?|vienen?) (siguiendo|persiguiendo)|(${STRANGER}|${CAR}) sospechos[oa]`,
    `(llevo|llevaron|recogio) ~ ~ (sin (mi )?(permiso|autorizacion)|orden de (restriccion|alejamiento|proteccion)|no tiene (la )?custodia)|a la fuerza`,
    `(${STRANGER}|${CAR}) ~ ~ (quiso|quiere|intento|trato de|tratando de|intentando) (subir|meter|llevar|agarrar|jalar)\\w*`,
    `(ofreciendo|ofrecio|ofrece) ~ (dulces|dinero|raite|aventon|llevarl\\w+)|${STRANGER} ~ (vigilando|rondando|molestando|grabando|tomando fotos)|(jalo|jalaron|agarraron|subieron) ${WHOM}`,
  ],
  leftAlone: [
    `(dejaron|dejo|olvidaron|olvido|abandonaron|abandono) ${WHOM} (en|dentro|adentro|sol[oa]s?|solit[oa]s?|dormid[oa]|tirad[oa])`,
    `(l[oa]s?) (dejaron|olvidaron|abandonaron) (en el ${BUS}|dentro|adentro|dormid[oa]|tirad[oa])|(dejaron|dejo|bajaron) (sol|solit)[oa]s?`,
    `(encerrad|atrapad|abandonad|varad|prensad)[oa]s?`,
    `se quedo (dormid[oa] |sol[oa] )(en|dentro|adentro) ~ ${BUS}|${CHILD} se quedo (en|dentro|adentro) ~ ${BUS}`,
    `(esta|estan|anda|quedo) (sol|solit)[oa]s? (en|afuera|y)|sin (ningun |un )?adulto`,
    `(sigue|esta|quedo) (adentro|dentro) del ${BUS}|no puede (salir|bajar|bajarse) del ${BUS}|(dejaron|bajaron|dejo) ~ ~ (carretera|autopista|medio de la nada|casa vacia|no habia nadie)`,
    `se (les|le) (olvido|quedo) (mi|el|la|un|una) ${CHILD}`,
  ],
};
