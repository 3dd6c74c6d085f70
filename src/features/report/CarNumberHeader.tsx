import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { GradientHeader } from '@/shared/components/GradientHeader';
import { useFormat } from '@/shared/hooks/useFormat';

/** In a narrower window, at font scale 1, a title with the car number wraps. */
const FULL_TITLE_MIN_WIDTH = 375;

interface CarNumberHeaderProps {
  title: string;
  carNumber: string;
  right?: ReactNode;
}

/** Appends the car number to `title` where both fit on one line. */
export function CarNumberHeader({ title, carNumber, right }: CarNumberHeaderProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TITLE_MIN_WIDTH;
  return (
    <GradientHeader
      title={isNarrow ? title : `${title} · ${format.formatCarNumber(carNumber)}`}
      onBack={navigation.goBack}
      right={right}
    />
  );
}
