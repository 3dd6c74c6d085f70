import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = message ?? t('loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <Spinner size="large" />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
