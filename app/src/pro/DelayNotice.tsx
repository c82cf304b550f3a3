import Hourglass from 'lucide-react-native/icons/hourglass';
import { observer } from 'mobx-react-lite';
import { Notice } from '../ui/Notice';
import type { CheckoutStore } from './checkout-store';
import { DELAY_MESSAGES } from './messages';

export const DelayNotice = observer(function DelayNotice({ checkout }: { checkout: CheckoutStore }) {
  return checkout.delayReason && <Notice glyph={Hourglass} {...DELAY_MESSAGES[checkout.delayReason]} />;
});
