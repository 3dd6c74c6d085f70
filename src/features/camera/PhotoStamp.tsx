import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/domain/finding';
import { Icon } from '@/shared/components/Icon';
import type { IconName } from '@/shared/components/Icon';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

/** When and where a photo was taken. */
export function PhotoStamp({ photo: { takenAt, fix } }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.stamp}>
      <StampLine icon="clock-outline" text={format.formatDateTimeWithOffset(takenAt)} />
      <StampLine icon="map-marker-outline" text={format.formatCoordinates(fix)} />
      {fix.isMocked && <Pill tone="amber" icon="alert" label={t('mockedFix')} />}
    </View>
  );
}

function StampLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} tone="secondary" />
      <Text variant="caption" weight="medium" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stamp: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));
