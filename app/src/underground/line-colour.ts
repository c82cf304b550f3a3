import { undergroundLines } from '@train-times/data/underground-lines';
import { palettes, useScheme } from '../ui/theme';

/** For the lines whose own colour would be lost on a dark ground. */
const ON_DARK: Record<string, string> = {
  district: '#159447',
  metropolitan: '#C42A80',
  northern: '#E4E6EA',
  piccadilly: '#4169E1',
};

export function lineColour(lineId: string, scheme: keyof typeof palettes): string {
  const own = undergroundLines.find(({ id }) => id === lineId)?.colour ?? palettes[scheme].muted;
  return scheme === 'dark' ? (ON_DARK[lineId] ?? own) : own;
}

export const useLineColour = (lineId: string): string => lineColour(lineId, useScheme());
