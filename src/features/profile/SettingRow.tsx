import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { OptionCard } from '@/shared/components/OptionCard';
import { Sheet } from '@/shared/components/Sheet';
import { SheetContent } from '@/shared/components/SheetContent';

import type { SettingChoice } from './useSettingChoices';

interface SettingRowProps<Value extends string> extends SettingChoice<Value> {
  icon: IconName;
  sheetHeight: number;
}

/** Shows the setting's value, and opens a sheet of its options. */
export function SettingRow<Value extends string>({
  icon,
  sheetHeight,
  label,
  options,
  value,
  onChange,
}: SettingRowProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    onChange(newValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        snapPoint={sheetHeight * fontScale}
      >
        <SheetContent>
          <View role="radiogroup" aria-label={label} style={{ gap: 10 }}>
            {options.map((option) => (
              <OptionCard
                key={option.value}
                title={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
}
