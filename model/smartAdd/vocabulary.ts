import { WEEKDAY_ABBREVIATIONS } from '../language/dateWords';
import { buildWordPattern, regex } from '../language/patterns';

/** Short forms that are never part of a name. "Sun" can be. */
export const WEEKDAY_ABBREVIATION = buildWordPattern(
  ...WEEKDAY_ABBREVIATIONS.filter(word => word !== 'sun'),
);

/** Words that say a name is a place. */
export const VENUE_NOUN = buildWordPattern(`
  academy alehouse amphitheater amphitheatre arena arms auditorium ballroom baptist bar barn beach
  bistro bowl brewery brewhouse brewing brewpub cabaret cafe cantina casino cathedral cellars?
  center centre chapel church cidery club co coffee coffeehouse college commons company depot diner
  distillery eatery elementary elks estate fairgrounds farms? gallery gardens? grille? hall hilton
  hotel house hyatt inn kitchen legion library lodge loft lounge lutheran mall manor mansion marina
  market marriott methodist mill museum orchard palace park pavilion pier pizza playhouse plaza
  presbyterian pub ranch resort restaurant roadhouse room saloon school sheraton spot square stadium
  station steakhouse studios? synagogue tap taphouse taproom tavern temple terrace theater theatre
  university vfw vineyards? winery
`);

/** Kinds of engagement. A venue's name does not contain them. */
export const EVENT_NOUN = buildWordPattern(`
  anniversary bday benefit birthday booking brunch ceremony corporate event fundraiser funeral gala
  gigs? jam mitzvah party performance private reception recital rehearsal residency service session
  sets? show showcase sub subbing wedding
`);

/** Kinds of ensemble and music. They describe a show, but may also be in a venue's name. */
export const STYLE_WORD = buildWordPattern(`
  accompanist acoustic band bluegrass blues choir cocktails? combo country covers? dinner duo
  ensemble funk gospel guys holiday jazz lunch music orchestra quartet quintet recording rock
  section sextet solo trio
`);

export const INSTRUMENT = regex`
  (?:\b(?:upright|double|electric|acoustic|lead|rhythm|backing|pedal|lap|tenor|alto|bari) )?
  ${buildWordPattern(`
    accordion alto banjo bass bassist cajon cellist cello clarinet congas dobro drummer drums fiddle
    fiddler flute gtr guitar guitarist harmonica harp horns? keyboardist keyboards? keys mando
    mandolin organ perc percussion pianist piano sax saxophone saxophonist singer steel tenor
    trombone trumpet trumpeter tuba upright vibes viola violin violinist vocalist vocals? voice vox
  `)}`;

/** Words that join the phrases of a sentence, and mean nothing once those are taken. */
export const CONNECTIVE = buildWordPattern(`
  a about an and approx are around at by for from i in is it's its me next of on plus that the then
  this to w was with
`);

/** Words of ordinary prose. They end a name. */
export const PROSE_WORD = buildWordPattern(`
  add after again already also am any anyone approx are around as asap avail available be because
  before begins? between booked bring but can can't cheers confirm confirmed confirming could
  details do does doing don't dress each fee filling follow following from gets? going gonna got
  guarantee had has have he hello hey hi hold hope(?=\\s(?:you|all|this|to|that|we)) how i i'd i'll i'm if includes? included
  including instead is it it's its just know let lets let's lmk lol looking maybe me might need needs
  next not offer ok okay only opening or our(?!\\slady|\\ssavior) outdoors? outside paid pay paying pays per play played playing
  please pls plus pm possibly probably provided re regards says? should so sorry start starting
  starts still sure tba tbc tbd tentative thank thanks that their them then there they they're this
  thx til till tips tomorrow tonight u until up us usual w wanna wants? was we we'd we'll we're wear
  were what when where which who with would yeah yes yo you you'll you're your
`);

/** A word that cannot be the next word of a name. */
export const STOP_WORD = regex`${CONNECTIVE}|${PROSE_WORD}|${EVENT_NOUN}|${WEEKDAY_ABBREVIATION}`;
