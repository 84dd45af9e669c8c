/** A kind of outing: the words that ask for it, and those that mark it in a sight's name. */
const KINDS: [asked: string, named: string][] = [
  ['water park', 'water ?park|aquapark|aquaventure|siam park|waterbom|waterworld'],
  [
    '(theme|amusement) park|roller coaster',
    'disney|universal|legoland|theme park|tivoli gardens|portaventura|seaworld|prater|tibidabo|magic kingdom|epcot|luna park',
  ],
  ['aquarium', 'aquari|oceanari|sea life|oceanogr'],
  ['zoo', 'zoo|bioparco|loro parque|safari'],
  [
    'animal|wildlife',
    'zoo|aquari|oceanari|safari|wildlife|monkey|whale|dolphin|bird|sanctuary|penguin|turtle|farm|loro parque',
  ],
  [
    'art',
    '\\bart\\b|galler(y|ia)|louvre|orsay|uffizi|prado|rijks|gogh|picasso|miro|\\btate\\b|vatican muse',
  ],
  ['playground|play area|run around', 'playground'],
  ['museum|gallery', 'muse|galler|galerie|science|louvre|uffizi'],
  ['beach', 'beach|playa|praia|platja'],
  [
    '(?<!(water|theme|amusement) )park|garden',
    '^(?!.*(water|theme|siam|disney|luna|ocean|loro|adventure|safari|tivoli|covent)).*(park|parc|parque|garden|jardi)',
  ],
  ['market', 'market|mercat|mercado|bazaar|souk'],
  ['castle|palace', 'castle|castel|palace|palais|palazzo|alcazar|versailles|tower of london'],
  ['temple|shrine', 'temple|shrine|\\bwat\\b|\\bji\\b'],
  ['boat (trip|ride|tour)|river cruise', 'boat|cruise|ferry|gondola'],
];

/** Every kind, as wordings for a topic's cues. */
export const KIND_WORDINGS = KINDS.map(([asked]) => asked).join(', ');

const PATTERNS = KINDS.map(([asked, named]) => ({
  asked: new RegExp(`\\b(${asked})\\b`),
  named: new RegExp(named),
}));

/** Patterns for the names of the kinds of sight that a question asks for. */
export const kindsAskedFor = (question: string): RegExp[] =>
  PATTERNS.filter(({ asked }) => asked.test(question)).map(({ named }) => named);
