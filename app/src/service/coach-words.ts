export const COACHES_AT = { front: 'Front coaches', rear: 'Rear coaches' };

export const coachCount = (count: number) => `${count}\u00a0${count === 1 ? 'coach' : 'coaches'}`;
