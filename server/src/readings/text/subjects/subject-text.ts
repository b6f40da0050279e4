import type { LocalizedText } from '../../source-schemas.js';
import type { House, Planet, Tone } from '../../vocabulary.js';

export type AspectingPlanet = 'jupiter' | 'saturn' | 'mars';

/** The interpretations of one area of life. Each follows a sentence that states its fact. */
export interface SubjectText {
  /** A noun phrase; in Hindi a postposition follows. */
  topic: LocalizedText;
  verdicts: Record<Tone, LocalizedText>;
  /** Reconciles `{support}` with `{friction}`. In Hindi a postposition follows each. */
  conflict: LocalizedText;
  /** For a planet that rules or occupies the subject's house. */
  influences: Record<Planet, LocalizedText>;
  /** By the house that the lord of the subject's house occupies. */
  lordHouses?: Record<House, LocalizedText>;
  aspects: Record<AspectingPlanet, LocalizedText>;
  /** For the subject's natural significator. */
  karaka?: Record<'strong' | 'weak', LocalizedText>;
}
