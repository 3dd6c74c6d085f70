import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isValidCarNumber } from '@/domain/carNumber';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/shared/components/Button';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { Keypad } from '@/shared/components/Keypad';
import { Screen } from '@/shared/components/Screen';
import { createStyles } from '@/shared/theme/createStyles';

import { CarNumberCard } from './CarNumberCard';
import { NearbyCarList } from './NearbyCarList';
import { StartStatus } from './StartStatus';
import { UnsentInspectionSheet } from './UnsentInspectionSheet';
import { useCarNumberForm } from './useCarNumberForm';
import { useStartInspection } from './useStartInspection';

/** In a lower window the button would hide the car list, so a valid number turns Paste into Start. */
const START_BUTTON_MIN_WINDOW_HEIGHT = 800;

export function CarLookupScreen({ navigation }: ScreenProps<'CarLookup'>): ReactElement {
  const { t } = useTranslation(['carLookup', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasStartButton = useWindowDimensions().height >= START_BUTTON_MIN_WINDOW_HEIGHT;
  const { state, lookUpCar, startNewInspection, resetState } = useStartInspection(openOverview);
  const form = useCarNumberForm(resetState);
  const isRunning = state.kind === 'running';
  const isValid = isValidCarNumber(form.digits);

  function openOverview(inspectionId: string): void {
    navigation.replace('Overview', { inspectionId });
  }

  function pickCar(carNumber: string): void {
    form.setDigits(carNumber);
    lookUpCar(carNumber);
  }

  const canRetry = state.kind === 'failed' && state.failure !== 'notFound';
  const submit = canRetry ? state.retry : () => void form.submitNumber(lookUpCar);
  const pasteKey = { label: t('paste'), onPress: () => void form.pasteNumber() };
  const startKey = {
    label: t(canRetry ? 'common:buttons.retry' : 'startKey'),
    isPrimary: true,
    onPress: submit,
  };

  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      <View style={styles.field}>
        <CarNumberCard digits={form.digits} error={form.error} />
      </View>
      <View style={styles.results}>
        {isRunning || state.kind === 'failed' ? (
          <ScrollView tabIndex={0} contentContainerStyle={styles.status}>
            <StartStatus state={state} />
          </ScrollView>
        ) : (
          <NearbyCarList digits={form.digits} onPick={pickCar} />
        )}
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <Keypad
          onDigit={form.appendDigit}
          onBackspace={form.deleteLastDigit}
          onClear={() => form.setDigits('')}
          extraKey={!hasStartButton && isValid ? startKey : pasteKey}
          isDisabled={isRunning}
        />
        {hasStartButton && (
          <Button
            label={t(canRetry ? 'common:buttons.retry' : 'start')}
            variant={isValid ? 'primary' : 'neutral'}
            isLoading={isRunning}
            onPress={submit}
          />
        )}
      </View>
      {state.kind === 'unsent' && (
        <UnsentInspectionSheet
          inspection={state.inspection}
          onClose={resetState}
          onContinue={() => {
            resetState();
            openOverview(state.inspection.id);
          }}
          onStartNew={() => startNewInspection(state.inspection.car.number)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  results: { flex: 1 },
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
