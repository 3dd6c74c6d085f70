import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSavePdf } from '@/features/report/useSavePdf';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/shared/theme/createStyles';

import { DecisionPanel } from './DecisionPanel';
import type { TabProps } from './tabProps';

/** The window width that the three Russian labels need at 100% font scale. */
const LABELS_MIN_WINDOW_WIDTH = 300;

const TABS = [
  { name: 'Faults', icon: 'alert-circle-outline' },
  { name: 'Passport', icon: 'card-text-outline' },
  { name: 'Equipment', icon: 'format-list-checks' },
] as const;

type OverviewTabBarProps = TabProps & Pick<BottomTabBarProps, 'state' | 'navigation'>;

export function OverviewTabBar({
  state,
  navigation,
  inspectionId,
  isReadOnly,
}: OverviewTabBarProps): ReactElement {
  const { t } = useTranslation('inspection');
  const styles = useStyles();
  const maxLabelScale = Math.max(1, useWindowDimensions().width / LABELS_MIN_WINDOW_WIDTH);
  const { savePdf, isSaving } = useSavePdf(inspectionId);

  // Send makes the inspection read-only, and the first tab shows how sending goes.
  const wasReadOnly = useRef(isReadOnly);
  useEffect(() => {
    if (isReadOnly && !wasReadOnly.current) navigation.navigate('Faults');
    wasReadOnly.current = isReadOnly;
  }, [isReadOnly, navigation]);

  return (
    <BottomBar isAboveKeyboard={false} style={styles.bar}>
      {isReadOnly ? (
        <Button
          variant="tonal"
          icon="file-pdf-box"
          label={t('panel.savePdf')}
          isLoading={isSaving}
          onPress={savePdf}
        />
      ) : (
        <DecisionPanel inspectionId={inspectionId} />
      )}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const tone = isSelected ? 'green' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} size={22} tone={tone} />
              </View>
              <Text
                variant="caption"
                weight="semiBold"
                tone={tone}
                maxFontSizeMultiplier={maxLabelScale}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  bar: { paddingBottom: spacing.xs },
  tabs: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // The labels share the free space, because three equal columns clip the Russian ones.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: tones.green.background },
}));
