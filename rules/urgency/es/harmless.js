import { BREAK } from '../pattern.js';
import { BUS, CHILD, NAME, THING } from './words.js';

const OF_CHILD = `( de (mi|mis|la|el) ${CHILD}| del ${CHILD}| de ${NAME})?`;
const LONG_AGO =
  '(ayer|anoche|antier|(la semana|el (mes|ano|\\w+s)) pasad[oa]|el fin de semana|hace (\\w+ )(dias|semanas?|mes|meses|anos?))';
const GONE =
  '(desaparecio|desaparecid[oa]s?|se perdio|se extravio|esta perdid[oa]|(no|nunca) (ha )?(aparece|llega|llego|llegado)|se quedo)';

/** Phrases that hold an alarming word and mean nothing alarming. */
export default [
  // Things, not children
  `(${THING}|${BUS})${OF_CHILD}( todavia| aun)? ${GONE}`,
  `(desaparecio|desaparecieron) (el|la|los|las|su|sus|mi) (${THING}|${BUS})|objetos (perdidos|extraviados)`,
  `(${THING}|${BUS}) ~ ~ (no (lo|la|los|las) (encuentro|encontramos|veo)|por ningun lado)`,
  `no (aparece|encuentro ~ ~|sale) en (la|el|mi) (app|aplicacion|lista|cuenta|calendario|mapa|sistema)`,
  `(atrapad|varad|atorad)[oa]s? en (el )?(trafico|trabajo)`,

  // Slips and delays
  `por accidente|accidente ~ ~ (pipi|bano|ropa|pantalon\\w*)|(trafico|tarde|retraso) ~ (por|de) (un|el) (accidente|choque)|me choca|choque de horarios?`,
  `(app|aplicacion|telefono|celular|pantalla|mapa) ~ (no reacciona|se (me )?muere|esta muert[oa]|exploto|colapso)`,

  // Drills, places, forms
  `(simulacros?|practica|alarma de prueba) (de|contra) \\w+|humo (de|del) (cigarro|cigarrillo|tabaco)|ardiendo en fiebre`,
  `(contactos?|numeros?|telefonos?|formularios?|forma|hoja|tarjeta|plan|salidas?|datos|informacion|lista|cita) (de|para) emergencias?|emergencia (familiar|en el trabajo|de trabajo|dental)`,
  `(llamo|llamar|hago|hacer) en (una )?emergencia|fue (solo )?un accidente`,
  `no (es|hay|fue|se trata de) (una |ninguna )?emergencia|(maria|perpetuo) (del )?(auxilio|socorro)`,

  // What might happen, and what is long over
  `en caso de( [^ .,]+){1,4}|(que (pasa|hacen|hago)|${BREAK}) si (hay|tiene|le da|llega a)( [^ .,]+){1,4}`,
  `(tuvo|rompio|fracturo|lastimo|desmayo|quebro|dio)( (?!desde )[^ .,]+){0,5} ${LONG_AGO}|(?<!desde )${LONG_AGO} (se |le )?(tuvo|rompio|fracturo|lastimo|desmayo|quebro|dio)( [^ .,]+){0,4}`,
  `(historial de|antecedentes de|padece de|padece|sufre de|(medicina|medicamento|plan|plan de accion) (para|de)( las| la)?)( [^ .,]+){1,2}`,
  `(nadie|no) (esta|salio|resulto|hay|hubo) (herid|lastimad)[oa]s?`,

  // Other senses of the word
  `(analisis|examen|examenes|prueba|pruebas|estudios?|tipo|muestra) de sangre|(sacar|sacan|sacarle|donar) sangre`,
  `pistolas? de (agua|juguete|silicon\\w*|pegamento|burbujas)|cuchillo de plastico|bomba de (agua|gasolina|insulina|aire)|tiros libres`,
  `(me|nos) (va a|van a|esta|estan) (matar|matando)|matar el tiempo|muert[oa] de (sueno|hambre|frio|risa|cansancio)|(muere|muriendo) (de|por) (ganas|sueno|hambre|risa|ir)`,
  `amenaza (de )?(lluvia|tormenta|nieve)`,
  `no (se )?despierta (a tiempo|temprano)|(puede|permiso (de|para))( \\w+){0,4} (sol[oa]|sin (un )?adulto)`,
];
