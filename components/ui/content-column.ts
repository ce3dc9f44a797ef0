import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

import { column } from '@/constants/layout';

/** The width limit that a `Screen` shares with its header and its `LiveList`. */
export const ContentColumnContext = createContext<ViewStyle>(column);
