import { BUS, CANT, CAR, CHILD, HIS, ISNT, NAME, THEN, WHO, WHOM } from './words.js';

const FACE = '(throat|tongue|lips?|face|mouth|eyes|airway|neck)';
const BONE =
  '(arm|leg|neck|back|nose|wrist|ankle|jaw|skull|collarbone|ribs?|bones?|hand|foot|finger|hip|teeth)';
const DRUG =
  '(pills?|tablets|meds|medicine|medication|drugs|edibles?|gummies|fentanyl|tylenol|advil|ibuprofen|aspirin|adderall|xanax)';

export default {
  breathing: [
    `(breath|breathe|breathes|breathing|breathless)|${CANT} (get (any |enough )?air|swallow)`,
    `(choking|choked|chokes|gasping|wheezing|suffocat\\w+|drown\\w+|hyperventilating|cpr|heimlich)`,
    `(stuck|lodged|caught) in ${HIS} throat`,
    `(turning|turned|going|went|(he|she) (is|looks)|(lips|face|skin) ~) (blue|purple|gr[ae]y)|blue lips`,
    `(asthma|heart|panic|anxiety) attack|cardiac|(a|heat) stroke|heatstroke|hypothermi\\w+|frostbite`,
    `chest (pains?|hurts|is (tight|hurting))|(no|${CANT} (feel|find) a) (pulse|heartbeat)|heart stopped`,
    `needs? (${HIS}|an|the) (inhaler|insulin|oxygen) ~ (now|asap|immediately|fast|quick)|inhaler ${ISNT} (working|helping)`,
    `(chest|throat) (feels|is getting) tight|${CANT} stop coughing|(needs?|gasping for|no) air(?! condition\\w+ )|asthma ~ (bad|flar\\w+|acting up)|clutching ${HIS} (chest|throat)`,
  ],
  unconscious: [
    `(unconscious|unresponsive|fainted|fainting|collapsed|collapsing|lifeless|comatose|(a|en) coma|slumped)`,
    `(passed|passing|pass|blacked|blacking|knocked) out(?! (the|some|a|candy|treats|flyers|forms|papers|snacks) )|out cold`,
    `(lost|losing|loses|in and out of) consciousness|${ISNT} (conscious|responsive|waking)`,
    `(wont|${CANT}) (wake|get (him|her) to wake)`,
    `(he|she|${CHILD}|driver)( is)? (${ISNT}|stopped|wont) (moving|move${THEN}|responding(?! to ))`,
    `(went|gone|is|going) limp|${WHO} (is|might be|may be|could be) (dying(?! to )|dead)|(going to|gonna|could|might) die`,
    `(sugar|glucose) ~ (low|crash\\w*|dropp\\w+|tanking|high|[2-5]\\d)|low (blood )?sugar|diabetic (shock|emergency|episode)|hypoglyc\\w+`,
    `(wont|doesnt|${ISNT}|stopped) (respond|responding)(?! to (my|me|messages|emails|texts) )|barely (awake|conscious|responding|moving)|${CANT} (stay|keep (him|her)) awake`,
    `(${ISNT}|wont|${CANT}) (getting up|get back up)|(lying|laying|down|dropped|fell) (in|on|to) the (road|street|floor|ground|aisle)|${WHO} ~ (not|isnt) (moving|awake)${THEN}`,
    `(dexcom|monitor|cgm|meter|diabetic|diabetes) ~ ~ (low|dropping|shaky|confused|dizzy)|(slurring|disoriented|delirious|incoherent)`,
  ],
  allergy: [
    `anaph[yi]l\\w+|(allergic|allergy|bad|severe|having a) (reaction|attack|shock)|(in|into) shock`,
    `${FACE} ~ (swelling|swollen|swelled|closing(?! at )|closed up|puffing|puffy|tight)|(swollen|swelling)( up)? ${FACE}|swelling up`,
    `(needs?|needed|use|used|using|give|gave|get|grab|inject\\w*) ~ epipen`,
    `(in|has|with|full of) hives|hives (all over|everywhere)`,
    `(ate|eaten|eating|stung|bitten|gave|given|had a) ~ ~ ~ allergic|allergic ~ ~ (ate|eaten|stung|gave|just had)`,
  ],
  seizure: [
    `(seizures?|seizing|convuls\\w+|epileptic (fit|attack|episode)|having an? (fit|episode)|is fitting)`,
    `(foaming|frothing)|eyes ~ (rolled|rolling)|(shaking|jerking|twitching) (uncontrollably|violently|all over|on the (floor|ground))|wont stop (shaking|vomiting|throwing up)`,
    `(been|started|is|keeps) (shaking|jerking|twitching|fitting)|(floor|ground) (and )?(shaking|jerking|twitching)|(went|going|gone) (stiff|rigid)|grand mal`,
  ],
  injury: [
    `(bleeding|bleeds|bled|blood|gushing|gash|concussion|injured|injuries|wounded|paralyzed|fractured|electrocuted|impaled)`,
    `(covered in|is|all) bloody|bloody (face|head|mouth)|(head|serious|bad|neck|spinal) (injury|wound)|(deep|huge|big|bad|nasty) (cut|wound|lump|burn)|cut ~ (open|deep|badly)`,
    `(is|are|was|were|got|been|badly|seriously|really|very|${CHILD}|anyone|people) hurt|hurt (bad|badly|really|real|pretty|very|so)`,
    `(hit|cracked|split|busted|smashed|banged|slammed|bashed|cut) (${HIS}|my \\w+) (head|skull|face)|head (open|first)`,
    `(broke|broken|snapped|crushed|dislocated) (${HIS} |a |an )?${BONE}(?! (seat|door|window|rest|rail) )|${BONE} (is|looks|might be|may be|got|was) (broken|crushed|caught|stuck|bent)|bone ~ sticking out`,
    `(hit|struck|clipped|dragged) by (a|an|the)( \\w+)? (${CAR}|${BUS}|driver|lightning)|(ran|run|backed|drove) (${WHOM} )?over(?! (to|by|time) )`,
    `(${CAR}|${BUS}|driver) (just |has )?(hit|struck|dragged|is dragging) (${WHOM}|someone|a (person|pedestrian|cyclist))`,
    `${WHO} (just )?(got|was|has been|been) (hit${THEN}|dragged)|hit and run`,
    `(fell|fallen|thrown|jumped|pushed( him| her)?) (out of|off|from|under|down) ~ (${BUS}|window|steps|stairs|door)|(was|were|got) (thrown|ejected|flung)|(hit|through) the (window|windshield)`,
    `(${CANT}|wont) (move|feel) ${HIS} (legs?|arms?|neck|feet)|fell ~ ~ (${CANT}|wont|${ISNT}) (get up|getting up|stand|walk|move|moving)`,
    `(dogs?|pit ?bull|coyote|snake|bear) ~ (attack\\w*|bit|biting|mauled|mauling)|(bit|bitten|mauled) by`,
    `(screaming|crying) in pain|(severe|lot of|so much|terrible) pain|(badly|got|is) (burned|burnt)`,
    `(rushed|rushing|airlifted|being taken) ~ (hospital|er|emergency room)`,
    `under(neath)? (the|a) (wheels?|tires?|${CAR}|${BUS}(?! (seat|shelter) ))|(head|lip|face|chin|leg|arm) (is|was|got) (split|cracked|cut|busted|smashed)`,
    `(just|been|got) (got )?(hit|struck|run over)${THEN}|(caught|stuck|slammed|shut|closed) (in|on) ~ door|door (closed|shut|slammed) on`,
    `(bad|nasty|hard) fall|fell (really |very )?(hard|badly)|needs? (stitches|a doctor now|(to go to )?(the|a) (hospital|er))`,
  ],
  overdose: [
    `(overdos\\w+|od|oded|oding|narcan|naloxone|poison|poisoned|drugged|fentanyl|carbon monoxide)`,
    `(swallowed|ingested)|(drank|drinking|ate|inhaled) ~ (bleach|chemicals?|cleaner|antifreeze|sanitizer|battery|batteries|magnets?|alcohol|vodka)`,
    `(took|taken|ate|eaten|gave (him|her|${NAME})) (some|a|an|(his|her|my) \\w+s|my|too many|too much|all|someone|\\d+|unknown|the wrong) ~ ${DRUG}`,
    `(took|ate|taking|eating) (pills|drugs)(?! for )|(found|sharing|handing out|passing around) ~ (pills|drugs)`,
    `(took|ate|drank|smoked|vaped|given) something ~ ~ ~ (sick|dizzy|weird|strange|awake|vomiting|throwing|acting|sleepy)|(weed|thc|pot|marijuana|cannabis) (gummy|gummies|brownies?|candy|edibles?|cookies?)`,
  ],
};
