import { food, gettingAround, whereToStay } from '../answers/notes';
import { KIND_WORDINGS } from '../answers/outing-kinds';
import { namedSight, outings } from '../answers/outings';
import { packing } from '../answers/packing';
import { seaTemperature, weather } from '../answers/weather';
import { MONTH_NAMES } from '../answers/wording';
import { topic } from './topic';

const GARMENTS = `coat|jacket|jumper|sweater|hoodie|fleece|cardigan|layer|umbrella|brolly|raincoat|waterproof|wellies|poncho|glove|scarf|thermal|shorts|sandal|flip flop|shoe|boot|hat|sunscreen|suncream|sun cream|sun screen|sunglasses|swimwear|swimsuit|swimming (costume|stuff|thing|gear)|rain gear|t shirt|trousers|jeans`;
const CONDITIONS = 'hot warm cold cool chilly mild sunny rain raining rainy wet snow weather heat';
const OUTING_WORDS = `fun enjoy love keep entertained busy happy amused occupied interesting popular famous
  cool exciting take bring spend together nearby near close option spot activity attraction sight try
  check afternoon morning outdoor outdoors outside plan whole without`;

/** Topics about the place and the season. An earlier one wins where two could apply. */
export const PLACE_TOPICS = [
  topic({
    subject: 'indoor ideas of that kind',
    answer: outings,
    cues: `(rainy|wet) (day|afternoon|morning|weather) .. (VISIT|activity|idea|option|plan|thing|suggestion),
      (VISIT|activity|idea|option|plan|thing|suggestion|place|take .. CHILD) .. ((rainy|wet) (day|afternoon|morning)|(bad|wet) weather|in the rain),
      (WE VISIT|to VISIT|activity|idea|option|plan|place|take .. CHILD) .. (if|when|case) .. (rain|raining|pour|pouring|wet|weather is bad),
      (if|when) it .. (rain|raining|pour|pouring) .. (VISIT|activity), what if (it rain|it is (raining|wet)|the weather is (bad|wet)), indoor, indoors,
      (escape|avoid|beat|out of) the (heat|rain|cold), (WE do|to do|activity|where .. go) .. (if|when) .. (hot|cold),
      ^(a )?rainy day$`,
    unless: 'pack, wear, how many, pool',
    words: `${OUTING_WORDS} ${KIND_WORDINGS} inside backup turns gets stuck`,
    leeway: 0,
  }),
  topic({
    subject: 'typical weather to pack by',
    answer: packing,
    cues: `pack, packing, (WE|CHILD|to) wear, clothes, clothing, suitcase,
      (need|bring|take|wear|enough for) .. (${GARMENTS})`,
    hints: `${GARMENTS}, what .. (bring|take with), what COULD WE take( for .. CHILD)?$, how COULD WE dress,
      (anything|essential) .. bring, not forget`,
    unless: `buy, wash, laundry, shopping, dress code, temple, mosque, church, vatican, dinner, restaurant,
      wedding, ski, skiing, hiking, allowed, allow, lunch, weigh, weight, (when|how many|how much) .. pack,
      (how many|size|big) .. (suitcase|bag|case)`,
    words: `${CONDITIONS} light heavy thick big winter summer spring autumn evening night daytime walking
      sun checklist extra spare put case bag leave home overkill bother item gear long sleeve`,
    leeway: 0,
  }),
  topic({
    subject: 'sea temperatures',
    answer: seaTemperature,
    cues: `(sea|ocean|water) temperature, (warm|cold|temperature) (is|will|of) the (sea|ocean|water),
      (sea|ocean|water) (be |is |still |going to be )*(too )?(warm|cold), (warm|hot|cold) .. (swim|swimming),
      (can|could) .. swim in the (sea|ocean), able to swim`,
    hints: 'can (WE|the CHILD) swim',
    unless: 'pool, lake, river, where, shower',
    words: 'beach paddle degree',
    leeway: 0,
  }),
  topic({
    subject: 'typical weather',
    answer: weather,
    cues: `weather, temperature, climate, forecast, rainfall, how (hot|cold|warm|chilly|wet|rainy),
      (it|be|get|gets) (very |really |too |still |quite )*(hot|cold|warm|chilly|freezing|sunny|rainy|wet|boiling|mild),
      it .. (rain|snow|raining|snowing), (rainy|wet|dry|monsoon) season, chance of (rain|snow)`,
    hints: `hot, cold, warm, chilly, rain, rainy, snow, freeze, sunny, degree, heat, monsoon, what season,
      (there|it) like (there )?in (${MONTH_NAMES.join('|').toLowerCase()})`,
    unless: `today, tomorrow, tonight, now, yesterday, last (year|week), (this|next) (week|weekend), home,
      best (time|month), (which|what) month, when is, pool, sea, ocean, water, room, food, drink, spring, tub,
      balloon, air con, metro, tube, subway, bus, train, car, hotel, museum, cave, inside, app, where, summer, winter, autumn, WE do, to do`,
    words: `night evening morning daytime afternoon high low celsius fahrenheit c f cool dry sun sunshine
      often early mid late end start beginning bad drop see outside unbearable christmas`,
    leeway: 1,
  }),
  topic({
    subject: 'that advice on where to stay',
    answer: whereToStay,
    cues: `where .. (to|WE|CHILD) (stay|be staying|base), (area|neighbourhood|district|part|place|location|resort|town|side) .. (to stay|WE stay|to base|staying),
      (best|good|which|what|nice|quiet|friendly) (area|neighbourhood|district|part of)(?! .. (VISIT|eat)),
      (area|where) .. (hotel|accommodation|apartment|airbnb)$`,
    hints:
      'accommodation, base, stay (central|in the centre|near the beach|by the beach), (area|side|part) .. (best|good|better) for .. CHILD',
    unless: 'where is (the|our), where are (we|you|they) staying',
    words:
      'central centre beach near close quieter book somewhere island convenient choose pick based',
    leeway: 0,
  }),
  topic({
    subject: 'that advice on food',
    answer: food,
    cues: `food, cuisine, dish, dishes, speciality, delicacy, delicacies, what .. (eat|eating), eating out`,
    hints: '(anything|something|thing) .. eat, (time|when|late) .. (dinner|eat)',
    unless: 'where, baby food, buy, bring, take, market, tour, shop',
    words:
      'try taste traditional famous known popular typical signature order enjoy miss must picky fussy eater spicy street meal',
    leeway: 0,
  }),
  topic({
    subject: 'that advice on getting around',
    answer: gettingAround,
    cues: `(get|getting|travel|travelling|move|moving) (around|about|round), transport, transportation, transit, walkable,
      (need|hire|rent|renting|hiring|without|get|worth) (a |to |rental |hire )*car, car (hire|rental)`,
    hints: `metro, subway, underground, tube, tram, bus, buses, taxi, cab, uber, ride hailing, (use|take) the train, on foot, (can|could) WE walk,
      walk everywhere, (should|to) (WE )?drive, pushchair, stroller, buggy, pram, from the airport`,
    unless:
      'how (long|far|old), where, (which|what) (bus|train|line|tram), (get|go|bus|taxi|drive) (to )?there$, (rent|hire) a (pushchair|stroller|buggy|pram)',
    words:
      'public use using take train system reliable walk walking bike ferry rely manage island option centre bring simple',
    leeway: 0,
  }),
  topic({
    subject: 'that detail of the sight',
    answer: namedSight,
    cues: 'thesight',
    unless:
      'how (do|can|to|long|far|many|much), when, what time, (best|which|what) (time|day), where, near, around, eat, from, who, thesight .. thesight, (is|are) there(?! thesight)',
    words: 'enjoy love see seeing take appropriate fun indoors indoor outdoors bored boring',
    leeway: 0,
  }),
  topic({
    subject: 'sights of that kind',
    answer: outings,
    cues: `(thing|stuff|anything|something|what|much|lot|place|where|else) .. to VISIT(?! (if|about|before|in an)),
      (what|where|anything|something|thing|place) .. (COULD )?(WE|CHILD) (COULD |all |really |definitely )*(VISIT|not miss),
      must (see|do|visit), sightseeing, sight, attraction, highlight, landmark, activity, unmissable,
      (not|to be) (WE )?(miss|missed), worth (seeing|visiting|doing|a visit), bucket list, day (trip|out), excursion,
      (keep|entertain) .. (entertained|busy|amused|occupied|CHILD$), where .. take .. CHILD,
      (idea|anything|something|fun|place|what is there|what is good|suggestion|thing|much) ([^ ]+ )?for .. CHILD,
      CHILD .. (enjoy|love|like|bored)$, (what|how) about .. CHILD$, CHILD .. any (idea|suggestion|recommendation)$, (CHILD friendly|fun) (thing|place|stuff), (good|suitable|ok) (place |destination )?(for|with) .. CHILD,
      ${KIND_WORDINGS}`,
    unless: `(?<!after )dinner, for (help|advice|information), stay (at|in), on the way, when, (best|good|what) (time|month|season|day(?! (trip|out))), how (do|can|to) .. get, how (long|far|many|much), before, if, (need|have) to do, where (are|do) we (going|go$),
      is (it|there) .. (busy|crowded), (can|could|to|WE) park, car park, theme .. (map|ride), what is the (beach|zoo|park) like`,
    words: `${OUTING_WORDS} evening night dark dinner sandy after late unique different`,
    leeway: 0,
  }),
];
