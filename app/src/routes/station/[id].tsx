export { StationLink as default } from '../../departures/StationLink';
