import { BREAK } from '../pattern.js';
import { CHILD, HIS, ISNT, THING } from './words.js';

const SOFTWARE =
  '(app|apps|application|phone|iphone|tablet|map|screen|site|website|page|computer|system|server|tracker|laptop|gps|update|calendar)';
const LONG_AGO =
  '(yesterday|last (night|week|weekend|month|year|summer|spring|fall|winter|time|\\w+day)|(over|on|this past) the weekend|\\w+ ago|as a baby)';
const NOT_A_CHILD = `(?!(${CHILD}|he|she|and|but|friend) )[a-z]+`;
const GONE =
  '(is|are|was|went|has been|has gone|seems to be|got|has) (still |now )?(missing|gone|lost|disappeared|stolen|taken|left)';

/** Phrases that hold an alarming word and mean nothing alarming. */
export default [
  // Things, not children
  `${THING} (${GONE}|missing|disappeared|vanished)`,
  `(${HIS}|the)( ${NOT_A_CHILD}){1,2} ${GONE}`,
  `lost (and|n) found|(?!bus )${THING} (never|didnt) (came|come|made it|make it) home|${THING} ${ISNT} (here|there)( yet)?`,
  `(on|in|from) (the|my|your) (app|list|roster|account|calendar) ~ missing`,
  `(cant|couldnt) find ~ ~ (on|in) (the|my|your|this) (app|list|roster|account|calendar|schedule|dropdown)`,
  `(late|cancelled|canceled|delayed|sick|skip\\w*) ~ ~ (so|because) ~ (${ISNT} on the bus|didnt (go|get|make it) to school)`,

  `(wasnt|isnt|not) on the bus (because|since|cause) (i|we|my|his|her)`,

  // Software and slips
  `(trapped|stranded) (in|at) (traffic|work|a meeting)`,
  `${SOFTWARE}( (?!(bus|says|said|shows|that|they|we|he|she) )[a-z]+){0,3} (crash|crashed|crashes|(is )?dead|(is )?dying|(is |was )?unresponsive|blew up)`,
  `(crash|crashed|crashes) (the|my) ${SOFTWARE}|it (crashes|crashed (when|again|after|twice|on me))|crash (report|course)|crashed (on the couch|early|at (a|his|her|grandmas))`,
  `(by|on) accident|(it|that) was (just )?an accident|(potty|bathroom|toilet|pee|little) accident|accident (report|form|insurance|in ${HIS} pants)`,
  `had an accident ~ ~ (pants|clothes|change|wet)|(nervous|total|emotional) wreck|train wreck`,
  `(traffic|stuck|late|delayed|detour|backed up|behind) ~ (because of|due to|from|behind|by) (a|an|the)( \\w+)? (accident|crash|wreck)`,
  `(hit|hits|struck) (a |the |every |some )?(pothole|potholes|bump|bumps|curb|red lights?|snooze|mailbox|trash cans?|snag)`,

  // Drills, places, forms
  `(fire|lock ?down|evacuation|emergency|tornado|shooter|bomb) (drills?|practice|training|exercise|safety)`,
  `fire (station|house|hall|hydrant|lane|truck|alarm test|prevention|road|ants?)|(camp|bon|wild) fire|(by|near|at|from|to) the fire department|fire (up|the|that|this|him|her)`,
  `(cigarette|cigar|vape|weed|second ?hand|wildfire) smoke|(to|not|doesnt|dont|they|drivers?|kids) smoke|smells? (like|of) smoke (when|after|every)|smoke (break|detector|free)|burning (up|question)`,
  `(${ISNT}|no|non|nothing)( an| a| really an| any)? (emergency|life threatening)`,
  `emergency (contacts?|forms?|cards?|numbers?|phone|info|information|plans?|procedures?|policy|exits?|kit|list|pickup|closures?|closing|evacuation|route|bus|stop|only|use|dismissal|alerts?|meeting|dental|dentist|service)`,
  `(family|work|dental|plumbing|snow|weather) emergency|(for|in) (an )?(emergency|emergencies)(?= ${BREAK} )`,
  `(at|is|to|bus|route|room|apt|unit|in|number) 911|911 (\\w+ ){1,2}(st|street|ave|avenue|rd|road|dr|drive|lane|ln|blvd|way|court|ct)|\\d{3} 911|911 \\d{4}`,

  // What might happen, and what is long over
  `in (the )?(case|event) (of|he|she|there)( [^ .,]+){1,4}`,
  `(what|happens|policy|procedure|protocol|plan|do|trained|notified|me|us) (if|for|when|during|about) (there is |the bus |he has |she has |a \\w+ has )?(an? )?(emergency|accident|crash|crashes|fire|seizures?|allergic reaction|lock ?down)`,
  `(${BREAK}|and|so|but) if (he|she|there|my \\w+) (ever|has|have|gets|starts|is ever|needs)( [^ .,]+){1,4}`,
  `(had|broke|hurt|injured|fainted|was in|got|hit|sprained|fractured)( (?!since )[^ .,]+){0,5} ${LONG_AGO}`,
  `(history of|prone to|diagnosed with|recovering from|recovered from|risk of|medication for|medicine for|sometimes (has|gets)|trained (in|on|for|to use))( [^ .,]+){1,2}`,
  `(seizure|anaphylaxis|concussion|cpr|epipen|choking|allergic reaction) (action|plan|care|protocol|disorder|meds|medication|medicine|forms?|training|trained|certified|hazard|free|paperwork)`,
  `(how to (use|give)|need to (send|bring|drop off|sign|keep|replace)) ~ epipen`,
  `(has|with) (a|an) (broken|fractured|injured) \\w+ (so|and (needs|will|is on))|(is|are|was|were|anyone|nobody)( \\w+)? ${ISNT} (hurt|injured|bleeding)|nobody (is |was |got )?(hurt|injured)|no injuries`,

  // Other senses of the word
  `blood (tests?|work|draw|drive|type|pressure|donation|drawn|sugar (check|monitor|kit|meter))|(give|giving|donate|donating) blood|blood boil`,
  `feelings (are|were|got|was) hurt|(wont|wouldnt|doesnt|didnt|not|never|cant) (hurt|kill) \\w+|poison (ivy|oak)`,
  `(water|nerf|toy|glue|squirt|bubble|staple|top) guns?|(jump|jumped|jumping) the gun|(butter|plastic|cake) knife|razor scooter|(bath|the|photo) bomb(?= ${BREAK} )|bullet points?`,
  `(flu|covid|allergy|screen|long|big) shot|(trouble|photo) shooting|shooting (range|star|for|hoops|practice|you|an?)|(going to|gonna|will) kill me|killed (it|the battery|my)`,
  `(blew|blowing) up (my|your|at)|(meeting|practice|appointment|class|lesson|game) (ran|run) over`,
  `(wont|didnt|cant|couldnt) wake (him |her )?up (in|on) time|head on (over|out|down|home)|(choked|choking) up|drowning in`,
  `(can|may|allowed to|ok to|okay to|fine to|permission to|old enough to)( \\w+){0,4} (alone|by (him|her)self)`,
  `${SOFTWARE}( is| keeps)? (wont|doesnt|${ISNT}|stopped) (respond|responding)|(${THING}|dispatch|office|you|nobody)( is| are)? ${ISNT} responding`,
  `(?!bus )${THING}( is| was| got)? (lying|laying|dropped|fell|caught|stuck|under) ((in|on|to) )?the`,
  `(nearly|almost|gave me|give me) ~ heart attack|${SOFTWARE} is on fire|breath of fresh air|(bad|out of|hold \\w+) breath|stranger (danger|things)`,
  `wandering (if|whether|what|when|why|how|about|where|who)|(blow|blew|blown) ~ tire`,
  `(thanks|thank you|thx) ~ help|help with`,
];
