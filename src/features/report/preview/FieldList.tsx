import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import type { ReportField } from '../model/Report';
import { WarningText } from './WarningText';

/** Renders each value below its label, which suits values of several lines. */
export function FieldList({ fields }: { fields: ReportField[] }): ReactElement[] {
  const styles = useStyles();
  return fields.map(({ label, value, detail, warning }, index) => (
    <View key={index} accessible style={styles.field}>
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      <Text>{value}</Text>
      {detail ? (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      ) : null}
      <WarningText text={warning} />
    </View>
  ));
}

const useStyles = createStyles(() => ({ field: { gap: 2, paddingVertical: 2 } }));
