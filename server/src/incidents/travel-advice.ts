import type { RichText } from '@train-times/core/api/common';
import { toPlainLines } from '../feeds/rich-text.ts';

const TICKET_ACCEPTANCE = /\bat no (extra|additional) cost\b|\bticket acceptance\b|\btickets? (\w+ ){1,3}accepted\b/i;
const OTHER_TRANSPORT = /\bunderground\b|\(\w+ line\)|\b(london|local) bus/i;
const SENTENCE_BOUNDARY = /(?<=\w{3}\.) /;

const isTravelAdvice = (sentence: string) => TICKET_ACCEPTANCE.test(sentence) || OTHER_TRANSPORT.test(sentence);

/**
 * The lines of `description` without the sentences that suggest alternative routes, since those name unaffected
 * stations. Bullets that follow a paragraph on ticket acceptance are alternative routes too.
 */
export function removeTravelAdvice(description: RichText): string[] {
  let isUnderTicketAcceptance = false;
  return toPlainLines(description).flatMap((line, index) => {
    const isBullet = description[index]!.kind === 'bullet';
    if (isBullet && isUnderTicketAcceptance) return [];
    if (!isBullet) isUnderTicketAcceptance = TICKET_ACCEPTANCE.test(line);
    const sentences = line.split(SENTENCE_BOUNDARY).filter((sentence) => !isTravelAdvice(sentence));
    return sentences.length > 0 ? sentences.join(' ') : [];
  });
}
