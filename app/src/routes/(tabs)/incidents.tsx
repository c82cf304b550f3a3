export { IncidentsScreen as default } from '../../incidents/IncidentsScreen';
