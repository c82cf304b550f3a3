import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each benefit describes rail information, because Apple forbids charging for a device capability such as the camera. */
export const PRO_FEATURES = {
  map: {
    glyph: MapIcon,
    headline: 'See where your train is',
    name: 'Map',
    benefit: 'Estimated train positions, moving live',
  },
  ar: {
    glyph: ScanEye,
    headline: 'See your train coming',
    name: 'AR',
    benefit: 'Each train’s direction and distance',
  },
  incidents: {
    glyph: TriangleAlert,
    headline: 'Know before you leave',
    name: 'Incidents',
    benefit: 'Disruption and planned works',
  },
  widgets: {
    glyph: LayoutGrid,
    headline: 'Your trains at a glance',
    name: 'Widgets',
    benefit: 'Departures on your home screen',
  },
  formation: {
    glyph: TrainFront,
    headline: 'Know your train',
    name: 'Formation',
    benefit: 'Coaches and seating, where known',
  },
};

export type ProFeature = keyof typeof PRO_FEATURES;

export function isProFeature(value: unknown): value is ProFeature {
  return typeof value === 'string' && Object.hasOwn(PRO_FEATURES, value);
}
