import { BREAK, oneOf } from '../pattern.js';

export const BUS = oneOf(`
  autobus bus camion camioncito guagua buseta micro omnibus colectivo transporte furgon bas
`);

export const CAR = oneOf('carro coche auto camioneta troca vehiculo van moto trailer tren camion');

export const THING = oneOf(`
  mochila lonchera almuerzo lonche chamarra chaqueta abrigo sueter sudadera gorra gorro guantes?
  bufanda zapatos? tenis lentes gafas celular telefono tableta tablet computadora audifonos llaves?
  dinero tarjeta credencial pase libros? cuaderno tarea carpeta botella termo juguete paraguas bolsa
  cosas algo parada ruta viajes? horario mapa app aplicacion alertas? notificacion\\w* codigo cuenta
  nombre mensajes? boton opcion calendario direccion numero foto
`);

export const CHILD = oneOf(`
  hij[oa]s? nin[oa]s? ninit[oa]s? nen[ea]s? niet[oa]s? sobrin[oa]s? chic[oa]s? muchach[oa]s? bebe
  pequen[oa]s? chamac[oa]s? chiquit[oa]s? alumn[oa]s? estudiantes? menor criatura herman(it)?[oa]
`);

const NOT_A_NAME = oneOf(`
  el la los las un una mi mis su sus tu que como donde nada eso esto esa ese esta este y ya hoy
  todavia aun pero me le se nos tiempo nadie ningun\\w* casa
`);

/** One word that may be a child's name. */
export const NAME = `(?!(${NOT_A_NAME}|${THING}|${BUS}) )[a-z]+`;

/** A child as the subject of a sentence. */
export const WHO = `(ella|${CHILD}( ${NAME})?|(${BREAK}|y|pero|que) ${NAME})`;

/** A child as the object of a verb. */
export const WHOM = `((a|al|ami|a (mi|mis|la|los|las|un|una|otro|otra|nuestr[oa])|mi|mis) ${CHILD}|a ${NAME})`;

export const STRANGER = oneOf(`
  desconocid[oa]s? extran[oa]s? alguien hombres? un_senor una_senora tipos? sujeto mujer persona
`);
