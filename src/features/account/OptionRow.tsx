import { useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { RadioRow } from '@/components/RadioRow';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';

interface OptionRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows its current option, and opens a sheet to pick another. */
export function OptionRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              isSelected={option === selectedOption}
              onPress={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
