import { BREAK } from '../pattern.js';
import { BUS, CANT, CAR, CHILD, ISNT, MY_CHILD, NAME, STRANGER, THEN, WHO, WHOM } from './words.js';

const NEVER = '(never|didnt|hasnt|havent|has yet to|didnt ever|never even)';
const OBJECT =
  '(his|her|their|a|an|the|my|our|one|some|school|class|out|practice|it|from the (app|list|calendar|roster|map))';

export default {
  missingChild: [
    `(is|are|went|gone|been|still|reported?|${CHILD}) missing(?! ${OBJECT} )${THEN}`,
    `(is|are|went|gone|been|still) missing (for|over|almost|\\d+)`,
    `(missing|lost|runaway) ${CHILD}`,
    `(missing person|amber alert|unaccounted for|nowhere to be (found|seen)|no where to be found)`,
    `(${CANT}|havent been able to|nobody can|help me|help us|trying to) (find|locate) (${WHOM}|${NAME}${THEN})`,
    `(${CANT}|dont) see (him|her${THEN}|${MY_CHILD}) anywhere`,
    `where (the \\w+ |tf )?(is|are) (${MY_CHILD}|(he|she)|${NAME}(?= ${BREAK} ))`,
    `where (did|has|have) (he|she|${MY_CHILD}) (go|gone)`,
    `where did (you|he|she|they|the driver) (leave|take|drop) ${WHOM}`,
    `(know|knows|idea|clue|idk|tell me|tell us) where (he|she|they|${MY_CHILD}|${NAME}) (is|are|went|could be)`,
    `(nobody has|nobodys|nobody|has anyone|have you|anyone) (seen|saw) (${WHOM}|${NAME}${THEN})`,
    `no (sign|trace) of (${WHOM}|${NAME}${THEN})`,
    `(looked|looking|searched|searching) (everywhere|all over)(?! for (his|the|it|her \\w\\w+) )`,
    `${NEVER} (got|get|gotten|came|come|step|stepped) off`,
    `${WHO} (still |just )?${NEVER} (came|come|got|get|gotten|made it|make it|arrived?|returned?|showed up|show up|shown up|turned up|turn up|reach|reached)( back| to| at| in| into)? (home|school|class|daycare|aftercare|the house|the school)`,
    `${WHO} (still )?(never|hasnt|havent) (arrived|showed up|shown up|turned up|came back|come back|returned)`,
    `${WHO}( is| are)? still ${ISNT} (home|here|back)`,
    `${WHO}( is| are)? ${ISNT} (home|here|back) (yet|and|${BREAK})`,
    `${WHO}( is| was)? ${ISNT} (on it|there${THEN}|on the ${BUS}(?! (today|tomorrow|this|list|roster) ))`,
    `(but|and|says|said) (he|she|they|${MY_CHILD}|${NAME})( is| are| was)? ${ISNT} (here|home|there|at (the |our )?(school|home|stop)|in (class|school))`,
    `${BUS} (came|arrived|showed up|pulled up) ~ (without|no) ${WHOM}`,
    `${WHO}( is| are| got| has| have| just)? (lost${THEN}|gone(?= ${BREAK} )|disappeared|vanished)`,
    `(you|they|i|we|driver|school)( guys| have)? lost ${WHOM}`,
    `(wandered|wandering|ran|run|running) (off|away)(?! (the|with) )`,
    `(ran|running|walking|wandered|bolted) (into|in|onto|along|down) (the )?(traffic|woods|highway|freeway)`,
    `(off|dropped|left) ~ wrong (stop|place|address|house|street|school)`,
  ],
  abduction: [
    `(kidnap\\w*|abduct\\w*|traffick\\w*|hijack\\w*|hostages?|molest\\w*|raped?|pedophile)`,
    `${STRANGER} ~ (took|taken|taking|grabbed|grabbing|snatched|dragged|dragging|pulled|pulling|forced|lured|luring|stole|drove off with|ran off with|walked off with|left with|carried) (${WHOM}|${NAME} (from|into|away|off))`,
    `(stranger|someone|strange \\w+|unknown \\w+|random \\w+|wrong person) ~ (picked (him|her|them|${MY_CHILD}) up|picked up ${WHOM}|has ${WHOM})`,
    `(tried|trying|tries|attempted) to (take|grab|snatch|lure|steal|pull|pick up|get) (${WHOM} (in|into)|${WHOM}(?= ${BREAK} ))`,
    `${STRANGER} ~ (tried|trying|tries|attempted) to (take|grab|snatch|lure|steal|pull|pick|get) ${WHOM}`,
    `${WHO} (was|were|got|has been|been|is being|just got) (taken(?! (to|off the (list|route)|care) )|snatched|grabbed|followed|chased|stolen)`,
    `(got|get|getting|went|pulled|forced|dragged|put|climbed)( him| her| them)? (in|into) ~ (strangers?|strange|unknown|someone|random|unmarked)( \\w+)? ${CAR}`,
    `(left|went|going|walked|leaving|${CAR})( off| away| home)? with ~ (strangers?|strange \\w+|${STRANGER}( that)? (i|we|she|he) (dont|doesnt|didnt) (know|recognize))`,
    `(pulled|forced|dragged|shoved|lured) ~ (in|into) ~ ${CAR}`,
    `(${STRANGER}|${CAR}) ~ (following|followed|chasing|chased|stalking|filming|taking pictures of) ${WHOM}`,
    `(suspicious|creepy|strange) (${STRANGER}|${CAR})`,
    `(took|taken|taking|picked|has) ~ ~ (restraining order|protective order|(no|doesnt have|without) (custody|permission|my permission)|${ISNT} (allowed|supposed) to)`,
    `(exposing|exposed) (himself|themselves)|flashing ${WHOM}`,
  ],
  leftAlone: [
    `${WHO} (was|were|got|is|has been|been|is still) (left|forgotten|abandoned) (on|in|inside|alone|by (him|her)self|outside)`,
    `(left|forgot|forgotten|abandoned|dumped|locked) ${WHOM} (on|in|inside|alone|by (him|her)self|outside|asleep|sleeping)`,
    `${CHILD} left (on|in|inside) (the|a) ${BUS}`,
    `(locked|stuck|shut) (in|inside|on) (the|a|an)( \\w+)? ${BUS}`,
    `(trapped|pinned|stranded|abandoned)`,
    `(still|asleep|sleeping|alone) (on|in|inside) ~ ${BUS} ~ (depot|yard|garage|barn|lot|parked|alone|empty)`,
    `(alone|asleep|sleeping) (on|in|inside) (the|an|a) (empty|parked|locked) ${BUS}`,
    `(is|are|all|left|outside|there|standing|crying|off) (alone|by (him|her)self|by themselves) (on|in|at|outside|and|with|${BREAK})`,
    `(dropped|left|let) ~ ~ (side of the (road|highway)|middle of nowhere|(no|without an|without any) adults?|nobody there)`,
  ],
};
