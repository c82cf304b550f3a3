export const coachCount = (count: number) => `${count}\u00a0${count === 1 ? 'coach' : 'coaches'}`;
