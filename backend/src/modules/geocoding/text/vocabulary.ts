// Each entry is a word followed by its abbreviations. An abbreviation can belong to several words.

export const STREET_TYPES = [
  ...['street st str', 'avenue ave av', 'road rd', 'boulevard blvd bd', 'drive dr', 'lane ln', 'court ct'],
  ...['place pl', 'terrace ter terr', 'circle cir', 'square sq', 'parkway pkwy', 'highway hwy', 'way wy'],
  ...['alley aly', 'plaza plz pl', 'crescent cres', 'trail trl', 'close cl', 'freeway fwy', 'route rte'],
  ...['straße str', 'gasse', 'weg', 'platz pl', 'allee', 'straat str', 'laan ln', 'plein', 'gracht'],
  ...['gatan', 'vägen', 'gade', 'vej', 'veien', 'katu'],
  ...['rue', 'chemin ch', 'impasse imp', 'via', 'viale', 'piazza pza', 'corso', 'strada str'],
  ...['calle cl', 'avenida av avda', 'carrer', 'paseo', 'rua', 'travessa tv', 'praça'],
  ...['улица ул', 'проспект пр просп', 'переулок пер', 'площадь пл', 'бульвар бул', 'шоссе ш'],
  ...['набережная наб', 'вулиця вул', 'ulica ul', 'aleja al', 'náměstí nám', 'utca'],
  ...['caddesi cadde cad cd', 'sokak sokağı sok sk', 'bulvarı bulvar blv bul'],
];

export const DIRECTIONS = [
  ...['north n', 'south s', 'east e', 'west w'],
  ...['northwest nw', 'northeast ne', 'southwest sw', 'southeast se'],
];

/** Words that people leave out of a name. */
export const PARTICLES = [
  ...['saint st', 'sankt st', 'sainte ste', 'doctor dr', 'doktor dr', 'junior jr', 'senior sr'],
  ...'the of am an im in der den de du des la le del di da do dos das van'.split(' '),
];

export const NAME_WORDS = ['mount mt', 'fort ft', 'heights hts', 'center centre ctr', 'general gen'];

export const ORDINALS = [
  ...'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' '),
  ...'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(' '),
];

/** Street types that are also written joined to the name, as in Landstrasse. */
export const JOINED_STREET_TYPES =
  'strasse str gasse weg platz allee straat laan plein gracht gatan vagen gade vej veien katu'.split(' ');

/** Words that precede the number of a unit. */
export const UNIT_WORDS = [
  ...'apartment apt suite ste unit flat floor room rm office building bldg'.split(' '),
  ...'wohnung whg top stock etage appartement piso kvartira kv ofis daire kat'.split(' '),
];
