// The entry of the web build's only lazy chunk. Expo moves any module that two lazy chunks share into a chunk that loads
// at start-up, so separate chunks for the map and AR would make Departures wait for the track data and Reanimated.
export { default as ArView } from '../ar/ArView';
export { default as Tracker } from '../tracker/Tracker';
