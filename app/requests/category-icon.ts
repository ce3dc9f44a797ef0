import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Utensils from 'lucide-react-native/icons/utensils';

import type { StoredRequest } from '@/domain/requests/request';

const ICONS = new Map([
  ['travel', Plane],
  ['transport', CarTaxiFront],
  ['lodging', BedDouble],
  ['meals', Utensils],
  ['supplies', Package],
  ['software', AppWindow],
  ['training', GraduationCap],
]);

/** The default categories have their own icons. Any other shows the request's type. */
export function categoryIcon({ category, type }: StoredRequest): LucideIcon {
  return ICONS.get(category) ?? (type === 'advance' ? HandCoins : ReceiptText);
}
