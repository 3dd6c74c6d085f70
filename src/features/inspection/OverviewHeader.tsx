import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Inspection } from '@/domain/inspection';
import { isEditable } from '@/domain/status';
import { CarDrawing } from '@/shared/components/CarDrawing';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { createStyles } from '@/shared/theme/createStyles';

import type { CollapsingHeader } from './collapsingHeader';
import { StationBox } from './station/StationBox';
import { selectStationField } from './station/stationField';
import type { StationField } from './station/stationField';
import { useStationAutofill } from './station/useStationAutofill';
import { StationSheet } from './StationSheet';

export type HeaderFields = StationField & Pick<Inspection, 'id' | 'status' | 'car'>;

export function selectHeaderFields(inspection: Inspection): HeaderFields {
  const { id, status, car } = inspection;
  return { id, status, car, ...selectStationField(inspection) };
}

interface OverviewHeaderProps {
  fields: HeaderFields;
  collapse: CollapsingHeader;
}

export function OverviewHeader({ fields, collapse }: OverviewHeaderProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const [isStationSheetOpen, setIsStationSheetOpen] = useState(false);
  const { id: inspectionId, status, car } = fields;
  const { collapsedHeight, isCollapsed, setDetailsHeight } = collapse;
  const { collapsibleHeight } = collapse.scroll;
  const carNumber = format.formatCarNumber(car.number);
  useStationAutofill(inspectionId, fields);

  const overlapStyle = useAnimatedStyle(() => ({
    marginBottom: collapsedHeight.get() - collapsibleHeight,
  }));
  const detailsStyle = useAnimatedStyle(() => ({
    marginTop: -collapsedHeight.get(),
    opacity: 1 - collapsedHeight.get() / Math.max(collapsibleHeight, 1),
  }));

  return (
    <Animated.View style={[styles.header, overlapStyle]}>
      <GradientHeader
        title={isCollapsed ? carNumber : t(`common:statuses.${status}`)}
        onBack={navigation.goBack}
        right={
          <IconButton
            variant="onGradient"
            icon="file-pdf-box"
            label={t('header.report')}
            onPress={() => navigation.navigate('Report', { inspectionId })}
          />
        }
      >
        <View style={styles.detailsClip}>
          <Animated.View
            style={[styles.details, detailsStyle]}
            onLayout={({ nativeEvent }) => setDetailsHeight(nativeEvent.layout.height)}
          >
            <View style={styles.carRow}>
              <View style={styles.carTexts}>
                <Text
                  variant={isShortScreen ? 'title' : 'display'}
                  tone="onGradient"
                  maxFontSizeMultiplier={1.15}
                >
                  {carNumber}
                </Text>
                <Text variant={isShortScreen ? 'caption' : 'body'} tone="onGradient">
                  {format.formatCarType(car.type)}
                  {' · '}
                  {t(`common:repairTypes.${car.assignedRepairType}`)}
                </Text>
              </View>
              <CarDrawing
                type={car.type}
                width={isShortScreen ? 72 : 100}
                tone="onGradientSecondary"
              />
            </View>
            <StationBox
              field={fields}
              onPress={isEditable(status) ? () => setIsStationSheetOpen(true) : undefined}
            />
          </Animated.View>
        </View>
      </GradientHeader>
      <StationSheet
        inspectionId={inspectionId}
        isOpen={isStationSheetOpen}
        onClose={() => setIsStationSheetOpen(false)}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { zIndex: 1 },
  // The header's gap moves inside the clip, so that it collapses with the details.
  detailsClip: { overflow: 'hidden', marginTop: -spacing.md },
  details: { gap: 10, paddingTop: spacing.sm },
  carRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  carTexts: { flex: 1 },
}));
