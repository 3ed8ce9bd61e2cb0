import { BREAK, oneOf } from '../pattern.js';

export const THING = oneOf(`
  bus buses stop stops ride rides route routes schedule app map alerts? notifications? account name
  profile info information code eta icon driver drivers teacher class school_?bag backpacks? bags?
  bookbag lunch lunchbox box bottle jacket coat hoodie sweater sweatshirt hat gloves? mittens? scarf
  shoes? boots? glasses phone tablet ipad laptop chromebook headphones airpods charger watch keys?
  wallet money cards? pass badge id tag books? folder binder homework notebook pencils? case toys?
  ball umbrella instrument violin trumpet flute retainer stuff things? items? something anything
  seat spot form slip note messages? button option calendar settings login link email text laptop pickup address number photo picture
`);

const CHILD_NOUN = oneOf(`
  sons? daughters? kids? kiddos? child children boys? girls? baby babies twins toddler students?
  grand(son|daughter|child|kids?|children|baby) step(son|daughter) niece nephew brother sister teen
  teenager youngest oldest little_one kindergarte?ner preschooler grader (years?|yrs?)_old \\d+yo yo
`);

/** A child, and not something of theirs: "my kids", but not "my kids bus". */
export const CHILD = `${CHILD_NOUN}(?! ${THING} )`;

export const MY_CHILD = `(my|our|the|a|another|that|this|both)( [^ .,]+){0,3} ${CHILD}`;

/** What follows a finished thought. It tells "took her" from "took her jacket". */
export const THEN = `(?= (${BREAK}|${oneOf(`
  and but or so i im ive we he she they it is was has please help anywhere at in into on onto off
  from to by with near after since now right yet again away out up outside alone all just today this
  what where why who how call can did do someone nobody omg oh the a my hard for like crossing while when because
`)}) )`;

const NOT_A_NAME = oneOf(`
  the a an my our your his its their this that these those it one any some out you me us everyone
  everything where what which how when why anywhere time way there here i we
`);

/** One word that may be a child's name. */
export const NAME = `(?!(${NOT_A_NAME}|${THING}) )[a-z]+`;

/** A child as the subject of a sentence. */
export const WHO = `(he|she|they|${CHILD}|(${BREAK}|and|but|said|says|think|that|son|daughter|help) ${NAME})`;

/** A child as the object of a verb. */
export const WHOM = `(him|(her|them)${THEN}|${MY_CHILD}|${CHILD})`;

export const STRANGER = oneOf(`
  strangers? someone man men guy guys woman lady person dude adult creep predator people
`);

export const BUS = oneOf('bus buss schoolbus van');
export const CAR = oneOf(
  'car cars truck van suv vehicle semi pickup_truck train motorcycle trailer'
);
export const CANT = oneOf('cant couldnt unable_to not_able_to isnt_able_to can_barely can_hardly');
export const ISNT = oneOf('not isnt arent wasnt werent aint');
export const HIS = oneOf('his her their sons daughters childs kids');
