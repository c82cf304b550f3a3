import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';

export const STATION_TYPES = {
  rail: { name: 'Rail', network: 'National Rail', glyph: TrainFront },
  underground: { name: 'Underground', network: 'Underground', glyph: TrainFrontTunnel },
};
