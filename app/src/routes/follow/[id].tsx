export { ChooseStopScreen as default } from '../../follow/ChooseStopScreen';
