import { PrimitiveValueListNode } from 'kysely';

/**
 * The array of an `in (…)` condition, or undefined for any other. Both dialects bind it as one
 * parameter, so it may be empty or of any length and the statement's text stays the same.
 */
export const inListOf = ({ operator, rightOperand }) =>
  operator.operator === 'in' && PrimitiveValueListNode.is(rightOperand)
    ? rightOperand.values
    : undefined;
