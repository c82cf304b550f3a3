type Phrase = string | false | null | undefined;

/** The facts that are known, on one line: "Southern · 8 coaches". */
export const dotted = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(' · ');

/** The facts that are known, as one sentence for a screen reader. */
export const spoken = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(', ');

/** `phrase` with no-break spaces, so that it stays on one line. */
export const preventWrap = (phrase: string): string => phrase.replaceAll(' ', '\u00A0');
