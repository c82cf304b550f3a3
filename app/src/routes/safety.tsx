export { SafetyScreen as default } from '../safety/SafetyScreen';
