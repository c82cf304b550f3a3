export { DeparturesScreen as default } from '../../departures/DeparturesScreen';
