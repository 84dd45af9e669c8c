import { daylight, holidays, timeDifference, tripSummary } from '../answers/clock';
import { drivingSide, emergencyNumbers, language, money, tipping } from '../answers/country';
import { HOME_NAMES } from '../answers/home';
import { entryRules, health, safety } from '../answers/official';
import { plugs } from '../answers/plugs';
import { topic } from './topic';

const HOME = `home back ${Object.values(HOME_NAMES).join(' ')}`;
const LANGUAGES =
  'english|spanish|french|italian|german|portuguese|greek|dutch|turkish|japanese|thai|arabic|chinese|mandarin|korean|croatian|czech|danish|icelandic|indonesian';

/** Topics with one right answer for the trip, most particular first. */
export const PRACTICAL_TOPICS = [
  topic({
    subject: 'emergency numbers',
    answer: emergencyNumbers,
    cues: `emergency (phone |telephone )?(number|service|line|no), (ambulance|police) (phone )?number,
      (call|ring|dial|number|phone|contact) .. (ambulance|police|fire brigade|emergency), 911, 999, 112,
      who .. (call|ring|phone) .. (goes wrong|accident|help)`,
    hints: 'emergency, ambulance',
    unless: 'embassy, consulate, passport, dentist, insurance, vet, non emergency',
    words: 'case equivalent same work happen goes wrong fire use version',
    leeway: 2,
  }),
  topic({
    subject: 'entry rules',
    answer: entryRules,
    official: true,
    cues: `visa, passport, esta, eta, etias, evisa, immigration, entry (requirement|rule|form),
      (document|paperwork|id) .. (enter|entry|border), consent letter, travel (document|authorisation)`,
    hints: 'document, paperwork',
    unless:
      'visa (card|debit|credit), mastercard, (accept|take|pay .. (by|with)) visa, lost, lose, photo, our eta',
    words: `${HOME} eu european citizen valid validity left expire apply require required bring`,
    leeway: 4,
  }),
  topic({
    subject: 'health advice',
    answer: health,
    official: true,
    cues: `vaccine, vaccination, vaccinated, jab, immunisation, immunization, injection, inoculation,
      malaria, dengue, zika, rabies, covid, typhoid, mosquito, mozzie, tap water, bottled water,
      drink .. water, water .. (drink|drinkable|safe), health, medical, medicine, medication,
      prescription, doctor, (get|gets|getting|is|fall) (sick|ill), sickness, food poisoning, food .. safe, safe to (eat|drink),
      pregnant, allergy, allergic, allergies, disease, (insect|bug) (repellent|spray)`,
    hints: 'shot, hospital, tap',
    unless: 'insurance, where .. (buy|find), (car|sea|travel) (sick|sickness), swim, swimming',
    words: `${HOME} ok bring take risk problem bad require required brush teeth ice concern`,
    leeway: 4,
  }),
  topic({
    subject: 'safety advice',
    answer: safety,
    official: true,
    cues: `safe, safety, unsafe, safest, dangerous, danger, crime, pickpocket, pickpocketing, scam, terrorism,
      protest, unrest, travel (warning|advisory|alert), hurricane, typhoon, cyclone, earthquake,
      wildfire, tsunami, area .. avoid`,
    unless:
      '(a|room|hotel) safe(?! (place|city|country|area|destination)), safe (bet|side), to be safe, reef safe, safety pin',
    words: `${HOME} night walk walking worry worried risk problem watch alone dark moment now`,
    leeway: 3,
  }),
  topic({
    subject: 'the time difference',
    answer: timeDifference,
    cues: `time (difference|zone|change), jet (lag|lagged), hour (ahead|behind|difference|forward),
      clock .. (change|forward|back), (change|set|put) .. (clock|watch), difference in time`,
    hints: `ahead .. behind, how (far|much) (ahead|behind), (ahead of|behind) (us|home|the uk), same time as, what time .. there .. (here|home),
      what time .. (at|back) home`,
    words: `${HOME} between compared far gmt utc deal cope handle adjust bad big noon midday am pm`,
    leeway: 1,
  }),
  topic({
    subject: 'sunrise and sunset times',
    answer: daylight,
    cues: `daylight, (time|when) .. (sunset|sunrise|dusk|dawn), (sunset|sunrise) time,
      sun .. (set|rise|go down|goes down|come up), (get|gets|getting|go|stay|stays) (dark|light),
      midnight sun, hour of light`,
    hints: 'sunset, sunrise, dark, how long are the day, (it|still|be) light, (light|long) evening',
    unless:
      'where, (watch|see|view) .. (sunset|sunrise), spot, place, saving, after dark, cruise, wear, pack',
    words: 'early late evening morning night until till long short hour pm am outside',
    leeway: 1,
  }),
  topic({
    subject: 'public holidays',
    answer: holidays,
    cues: '(public|bank|national|federal|religious|official|local) holiday',
    hints: '(any|a) holiday (on|during|while|when|that|there|in|we)',
    unless: 'school, what .. to do',
    words: 'fall clash coincide overlap aware affect happening land hit mind',
    leeway: 1,
  }),
  topic({
    subject: 'tipping customs',
    answer: tipping,
    cues: `tipping, gratuity, service charge, (WE|to) tip, leave a tip, tip (expected|included|customary)`,
    words:
      'restaurant waiter server taxi driver etiquette culture custom rule rude percent percentage meal work deal',
    leeway: 1,
  }),
  topic({
    subject: 'plug types',
    answer: plugs,
    cues: `plug, adapter, socket, voltage, volt, (power|electrical|electric|wall) (outlet|point|converter),
      (charger|hair dryer|hairdryer|straightener) .. (work|fit)`,
    hints:
      'electricity, converter, (type|kind) of outlet, outlet .. (same|use|like), charge .. (phone|device)',
    unless: 'ear plug, bath, sink, car, buy, mosquito, usb',
    words: `${HOME} eu european use used bring take pack same different pin prong universal ipad laptop`,
    leeway: 2,
  }),
  topic({
    subject: 'details of money',
    answer: money,
    cues: `currency, contactless, (credit|debit|bank|visa) card, (pay|paying) .. (card|cash), cashless,
      (take|accept|use) (the )?(card|euro|dollar|pound), card .. (accepted|work), (need|bring|carry|take|use) .. cash,
      (need|get|bring) (some )?(euro|dollar|pound|yen|peso)`,
    hints: 'money, cash, card, atm, euro, dollar, how COULD WE pay, (apple|google) pay',
    unless: `(sim|id|health|travel|metro|oyster|memory|playing) card, exchange, change, convert, save,
      where, amex, (bus|metro|tube|train|taxi), how much`,
    words:
      'used widely everywhere shop restaurant machine called payment phone yen peso mastercard rely spend before',
    leeway: 1,
  }),
  topic({
    subject: 'those details of the language',
    answer: language,
    cues: `language, (speak|speaks|spoken|understand|understood|speaking) .. (${LANGUAGES}),
      english .. (spoken|understood|common), (get by|manage) .. english,
      say (hello|hi|please|thank|thanks|goodbye|bye), (useful|basic|handy|key|few|simple|local) (phrase|word)`,
    hints: `what .. (speak|spoken), phrase, (learn|know) .. (${LANGUAGES}|word), (hello|thank you|please) in (${LANGUAGES})`,
    unless: 'class, course, lesson, school, sign language, tour, guide, doctor, menu, tv',
    words: 'widely official barrier problem use used teach without',
    leeway: 1,
  }),
  topic({
    subject: 'the driving side',
    answer: drivingSide,
    cues: 'side of the (road|street), (drive|driving) on the (left|right), (which|what|same) side .. drive',
    words: `${HOME} hand car`,
    leeway: 1,
  }),
  topic({
    subject: "the trip's dates",
    answer: tripSummary,
    cues: `how (many|long) .. (until|till|til|before) (WE (leave|go)|(the|our) (trip|holiday|vacation)), how many (more )?sleep,
      (when|what day|what date|what time) (do|are) (we|they|you) (leave|leaving|go$|going$|(go|going|come|coming|get|head) (home|back)),
      how (long|many day|many night) (is (the|our) (trip|holiday|vacation)|are (we|you|they) (there|away|staying|going)),
      what are (the|our) (trip )?date, who is (going|coming)`,
    words: 'left again',
    leeway: 0,
  }),
];
