import { BREAK } from '../pattern.js';
import { BUS, CAR, CHILD, HIS, ISNT, STRANGER, THEN, WHO, WHOM } from './words.js';

const PLEA =
  '(please|someone|anyone|omg|oh|my|god|now|hurry|quick|asap|urgent|me|us|help|i|we|need|needs)';

export default {
  crash: [
    `(crash|crashed|crashes|accident|wreck|wrecked|collision|collided|overturned|rollover|pile ?up|t ?boned|rear ended|sideswiped|jackknifed|head on)`,
    `${BUS} ~ (flipped|rolled(?! (up|in|by|past|through) )|tipped|turned over|on it is side|upside down|spun out|skidded|lost control|sinking|underwater)`,
    `(in|into|down|off|over) (a|an|the) (ditch|river|lake|creek|canal|ravine|embankment|cliff)|(went|ran|slid|drove|veered|swerved|fell|skidded|gone) (off|over) (the|a) (road|highway|bridge)`,
    `(${BUS}|they|driver) (just |has |got |was |has been |just got )?(hit|struck|slammed into|smashed into|ran into|plowed into)(?! (some |heavy |a lot of )?(traffic|construction) )`,
    `(hit|struck|slammed into|smashed into|ran into|plowed into|rammed) (the|a|our|${HIS}|my \\w+)( school)? ${BUS}(?! stop )`,
    `(stuck|stalled|stopped|broke down) on ~ tracks|brakes ~ (failed|went out|${ISNT} working)|no brakes`,
    `water ~ (coming|rising|pouring|filling) ~ ${BUS}|${BUS} ~ (flood ?waters?|flooding|filling with water)|swept away|tornado (hit|is|coming)|(tree|power line|wires?) ~ (fell|down) on`,
    `(smashed|slammed|plowed|rammed|crashed) into|(${CAR}|${BUS}|someone) (just )?(ran|drove|backed|slid) into|${CAR} (just )?hit (them|us|it|the)`,
    `(through|into|hit|over) (the|a) (guard ?rail|barrier|median|fence|wall|pole|tree|building|house)|${BUS} ~ (sliding|rolling (down|back\\w*|away)|out of control|tipping)|(flipped|tipped) over`,
  ],
  fire: [
    `(fire|flames?|ablaze|smoke|burning|explosion|exploded|exploding|blew up|fumes)`,
    `(${BUS}|engine|hood|it) (is|was|started) smoking|(smells?|smelling)( like| of)? (gas|fuel)|(gas|fuel) (leak|is leaking)|leaking (gas|fuel)`,
  ],
  violence: [
    `(guns?|handgun|pistol|rifle|shotgun|firearm|weapons?|knife|knives|machete|blade|razor|switchblade|box ?cutter|taser|armed|bomb|bullets?)`,
    `(gun ?shots?|gunfire|gunman|shooter|shooting|shootout|shots fired|drive by shooting|stabbed|stabbing|lock ?down|pepper sprayed)`,
    `(got|been|was|were|is|being|someone|they|he) shot(?! (me|you|up|down) )|(heard|hear|hearing) shots|shot (at|${WHOM})|(shoot|stab|kill|hurt|murder|strangle) (${WHOM}|everyone|everybody|someone|people|us all|(him|her|them)sel\\w+|up the)`,
    `(suicide|suicidal|self harm\\w*|wants? to die|(end|take) (${HIS}( own)? life|it all)|doesnt want to (live|be alive)|(kill|hang|harm|hurt|cutt)(ing|s)? (him|her|them|my)sel\\w+|killed|murdered)`,
    `(beating|beat|beaten|beats) (up|on|${WHOM} up)|(being|getting|got|was|been) (beat|beaten|jumped|attacked|punched|kicked(?! off )|abused|threatened)`,
    `(beating|punching|punched|kicking|hitting|slapped|slapping|attacking|attacked|jumped|jumping|stomping|stomped|whipping|molesting|burning|hurting|threatening|threatened|abusing) ${WHOM}`,
    `(driver|aide|monitor|${STRANGER}) ~ (hit|kicked|shoved|slammed|touched|touching|grabbed) ${WHOM}`,
    `(threat|threats|threatening|threatened|attack|attacks|attacked|attacking|(choke|head) ?(hold|lock)|strangl\\w+|assault\\w*|groped|groping|sexually|private parts|privates|touch\\w+ ~ inappropriately|inappropriately touch\\w+)`,
    `(big|huge|bad|violent|fist) fight|fight (broke out|on the ${BUS})|brawl`,
    `driver ~ (drunk|intoxicated|wasted|stoned|high(?! school )|drinking(?! (coffee|water) )|on drugs|asleep|alcohol|liquor|beer|slurring)|drunk (${BUS} )?(driver|driving)|swerving|wrong side of the road`,
    `(forced|forcing|force|broke|breaking|break) (${HIS} way )?(onto|into|on) the ${BUS}|intruder`,
    `(${STRANGER}) ~ (got on|boarded|climbed on|is on) ~ ~ ~ (wont|refus\\w+|scared|terrified|yelling|screaming|threat\\w+)|${CHILD} (are|is) (terrified|screaming|hiding)`,
    `driver ~ (having a|not responding|reckless\\w*|out of control|driving (crazy|erratically))|road rage|(going to|gonna) (hurt|harm|jump|beat|shoot|stab|blow)`,
  ],
  cryForHelp: [
    `(emergency|ambulance|paramedics?|ems|emts?|911|sos|mayday|life or death|life threatening)`,
    `(call|called|calling|get|send|need|dial|phone) (the |a )?(police|cops|sheriff|fire department|medic|999|112)|(police|cops) (are|is) (here|there|on|at|coming)`,
    `${BREAK}( ${PLEA}){0,4} help( ${PLEA}){0,4}(?= ${BREAK} )`,
    `(send|get|call for|screaming for|yelling for|crying for|begging for|someone|someone please|god) help${THEN}|help help|help (right )?(now|asap|immediately|fast|quick)`,
    `(${BREAK}|please) help ${WHOM}(?= ${BREAK} )`,
    `in (\\w+ )?danger|${WHO}( is| are)? (${ISNT} safe|unsafe|in (serious|big|real) trouble)|(scared|afraid|fear) for ${HIS} (life|lives|safety)`,
    `something (terrible|horrible|awful|bad|serious) (has )?happened|something is (very|really|seriously|terribly) wrong with (him|her|my ${CHILD})`,
    `medical (help|attention|assistance)|${CHILD} in (trouble|distress)|${BREAK}( ${PLEA}){0,3} (urgent|hurry)( ${PLEA}){0,3}(?= ${BREAK} )|(very|extremely) urgent|(need|needs) help (right )?now|${WHO} needs help(?= ${BREAK} )`,
  ],
};
