import { isManglikHouse, type ManglikCancellation, type ManglikCheck } from '../../jyotish/manglik';
import type { House } from '../../jyotish/zodiac';
import type { Formatter } from '../formatter';

export interface ManglikDescription {
  /** A short label, such as "Low Manglik". */
  status: string;
  /** Mars's house from the ascendant and from the Moon, and whether each counts. */
  reasons: string[];
  /** What other traditions would add. */
  notes: string[];
  cancellations: string[];
}

export function describeManglik(formatter: Formatter, check: ManglikCheck): ManglikDescription {
  const { t, formatHouse, formatSign } = formatter;

  function describePlacement(reference: 'ascendant' | 'moon', house: House) {
    return t(`match.manglik.${isManglikHouse(house) ? 'counted' : 'notCounted'}`, {
      house: formatHouse(house),
      reference: t(`match.manglik.references.${reference}`),
    });
  }

  function describeCancellation(cancellation: ManglikCancellation) {
    return t(`match.manglik.cancellations.${cancellation.kind}`, {
      sign: formatSign(check.marsSignIndex),
      house: cancellation.kind === 'houseAndSign' ? formatHouse(cancellation.house) : '',
    });
  }

  const moonReason = describePlacement('moon', check.houseFromMoon);
  const hasAscendant = check.houseFromAscendant !== null;
  return {
    status: t(`match.manglik.${hasAscendant ? 'statuses' : 'moonOnlyStatuses'}.${check.status}`),
    reasons:
      check.houseFromAscendant === null
        ? [moonReason, t('match.manglik.unknownTime', { sign: formatSign(check.moonSignIndex) })]
        : [describePlacement('ascendant', check.houseFromAscendant), moonReason],
    notes: check.notes.map(({ reference, house }) =>
      t('match.manglik.note', {
        house: formatHouse(house),
        reference: t(`match.manglik.references.${reference}`),
      }),
    ),
    cancellations: check.cancellations.map(describeCancellation),
  };
}
