import { INSTRUMENTS } from '../account/instruments';
import { getContactPlayer } from '../lineup/player';
import {
  getDefaultInstrument,
  type PlayerCandidate,
} from '../lineup/playerCandidates';
import { DEFAULT_TERMS } from '../lineup/terms';
import type { PlannedInvitation } from '../shows/showPlan';
import type { NameResolution } from './matchName';
import type { NamedMusician } from './names/readMusicians';

interface ResolvedMusician extends NamedMusician {
  resolution: NameResolution<PlayerCandidate>;
}

/** Other words for the INSTRUMENTS. */
const INSTRUMENT_ALIASES: Record<string, RegExp | undefined> = {
  vocals: /vocal|vox|voice|singer/,
  guitar: /gtr/,
  bass: /upright$/,
  drums: /drummer/,
  keys: /keyboard|pian|organ/,
  violin: /fiddle/,
  cello: /cellist/,
  percussion: /perc|congas|cajon/,
  mandolin: /mando/,
  'pedal steel': /^steel/,
};

function normalizeInstrument(text: string): string {
  return (
    INSTRUMENTS.find(
      name => text.includes(name) || INSTRUMENT_ALIASES[name]?.test(text),
    ) ?? text
  );
}

/** Returns one invitation for each person among `musicians`. A new name becomes a contact. */
export function planInvitations(
  musicians: readonly ResolvedMusician[],
  agreedPayCents: number | null,
  generateId: () => string,
): PlannedInvitation[] {
  const invitationsById = new Map<string, PlannedInvitation>();
  for (const { resolution, instrument: instrumentText } of musicians) {
    const instrument = normalizeInstrument(instrumentText);
    const terms = { ...DEFAULT_TERMS, instrument, agreedPayCents };
    if (resolution.kind === 'existing') {
      const { id, userId, contactId, name } = resolution.item;
      invitationsById.set(id, {
        player: { id, userId, contactId, name },
        isNewContact: false,
        terms: {
          ...terms,
          instrument: instrument || getDefaultInstrument(resolution.item),
        },
      });
    } else if (resolution.kind === 'new') {
      const id = generateId();
      const { name } = resolution;
      invitationsById.set(id, {
        player: getContactPlayer({ id, name, linkedUserId: null }),
        isNewContact: true,
        terms,
      });
    }
  }
  return [...invitationsById.values()];
}
